import type { Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import { canEditMaintenancePlans } from '@plant-safety/domain/maintenance-plans/maintenance-plan-permissions';
import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import type { MaintenanceSummary } from '@plant-safety/domain/work-orders/work-order-schema';
import { useEffect, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useLinkedRecords, useOnlineQuery } from '../../session/use-online-query';
import { useCurrentUser } from '../../session/use-records';
import { usePlantState } from '../../session/use-session';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListSection } from '../../ui/list-section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { openMaintenancePlanForm } from '../maintenance-plans/maintenance-plan-navigation';
import { MaintenancePlanLinkRow } from '../maintenance-plans/maintenance-plan-rows';
import { useEquipmentPlans } from '../maintenance-plans/use-maintenance-plans';
import { WorkOrderSection } from './work-order-section';

function TotalTile({ label, value, hasFailed }: { label: string; value?: string; hasFailed: boolean }): ReactElement {
  const t = useTranslate();
  return (
    <Card style={{ flex: 1, gap: spacing.xs, padding: spacing.md }}>
      <Text variant="secondary">{label}</Text>
      {value === undefined ? (
        <Text color="textSecondary">{t(hasFailed ? 'common.needsConnection.title' : 'common.loading')}</Text>
      ) : (
        <Text variant="title">{value}</Text>
      )}
    </Card>
  );
}

/** The totals cover the equipment's whole history, so they come from the server. */
function MaintenanceTotals({ equipmentId }: { equipmentId: string }): ReactElement {
  const t = useTranslate();
  const { formatDuration } = useTimeFormatter();
  const {
    data: summary,
    isError,
    refetch,
  } = useOnlineQuery<MaintenanceSummary>(`/equipment/${equipmentId}/maintenance-summary`);
  const pulledOrders = usePlantState(({ serverRecords }) => serverRecords.work_order);
  const isOnline = usePlantState((state) => state.isOnline);
  useEffect(() => {
    if (isOnline) void refetch();
  }, [pulledOrders, isOnline, refetch]);

  return (
    <Row align="stretch">
      <TotalTile
        label={t('workOrders.equipment.labourHours')}
        value={summary && t('time.hours', { hours: formatDecimal(summary.labourHours) })}
        hasFailed={isError}
      />
      <TotalTile
        label={t('workOrders.equipment.repairDuration')}
        value={summary && formatDuration(summary.repairDurationMs)}
        hasFailed={isError}
      />
    </Row>
  );
}

function EquipmentPlans({ equipment }: { equipment: Equipment }): ReactElement {
  const t = useTranslate();
  const plans = useEquipmentPlans(equipment.id);
  const canAdd = canEditMaintenancePlans(useCurrentUser()) && equipment.archivedAt === null;
  const addLink = {
    label: t('maintenancePlans.add'),
    onPress: () => openMaintenancePlanForm({ equipmentId: equipment.id }),
  };
  return (
    <ListSection
      title={t('maintenancePlans.title')}
      link={canAdd ? addLink : undefined}
      emptyText={t('workOrders.equipment.noPlans')}
    >
      {plans.map((plan) => (
        <MaintenancePlanLinkRow key={plan.id} plan={plan} />
      ))}
    </ListSection>
  );
}

/** The "Work orders" tab of the equipment detail screen. */
export function EquipmentMaintenance({ equipment }: { equipment: Equipment }): ReactElement {
  const t = useTranslate();
  const workOrders = useLinkedRecords('work_order', { equipmentId: equipment.id });
  return (
    <>
      <MaintenanceTotals equipmentId={equipment.id} />
      <EquipmentPlans equipment={equipment} />
      <WorkOrderSection workOrders={workOrders} emptyText={t('workOrders.equipment.noOrders')} />
    </>
  );
}
