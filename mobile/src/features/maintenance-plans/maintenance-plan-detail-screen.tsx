import { canEditMaintenancePlans } from '@plant-safety/domain/maintenance-plans/maintenance-plan-permissions';
import { getOrderCreationDate } from '@plant-safety/domain/maintenance-plans/maintenance-plan-schedule';
import type { MaintenancePlan } from '@plant-safety/domain/maintenance-plans/maintenance-plan-schema';
import { isWorkOrderOpen } from '@plant-safety/domain/work-orders/work-order-status';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useLinkedRecords } from '../../session/use-online-query';
import { useCurrentUser } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Badge } from '../../ui/badge';
import { ListCard } from '../../ui/card';
import { FactList } from '../../ui/fact-list';
import { Notice } from '../../ui/notice';
import { RecordHeading } from '../../ui/records/record-heading';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordLoader } from '../../ui/records/record-loader';
import { OverdueNotice } from '../../ui/records/record-notices';
import { useArchiveAction } from '../../ui/records/use-archive-action';
import { Screen } from '../../ui/screens/screen';
import { joinFacts } from '../../ui/text';
import { EquipmentLinkRow } from '../equipment/equipment-rows';
import { WorkOrderSection } from '../work-orders/work-order-section';
import { MaintenancePlanKindBadge } from './maintenance-plan-rows';
import { formatInterval } from './maintenance-plan-text';

function ScheduleNotice({ plan, hasOpenOrder }: { plan: MaintenancePlan; hasOpenOrder: boolean }): ReactElement | null {
  const t = useTranslate();
  const { today, formatDate, formatDueDay } = useTimeFormatter();
  if (plan.nextDueOn < today) return <OverdueNotice deadlineText={formatDueDay(plan.nextDueOn)} />;
  if (hasOpenOrder) return null;
  const creationDate = getOrderCreationDate(plan);
  const titleKey =
    creationDate > today ? 'maintenancePlans.detail.nextOrderOn' : 'maintenancePlans.detail.nextOrderNow';
  return (
    <Notice tone="brand" icon={RECORD_ICONS.maintenance_plan} title={t(titleKey, { date: formatDate(creationDate) })} />
  );
}

function MaintenancePlanDetail({ plan }: { plan: MaintenancePlan }): ReactElement {
  const t = useTranslate();
  const { formatDueDay } = useTimeFormatter();
  const workOrders = useLinkedRecords('work_order', { maintenancePlanId: plan.id });
  const archiveAction = useArchiveAction({
    recordType: 'maintenance_plan',
    recordId: plan.id,
    title: t('maintenancePlans.archive'),
    text: t('maintenancePlans.archiveText'),
  });
  const isActive = plan.archivedAt === null;
  const canEdit = canEditMaintenancePlans(useCurrentUser()) && isActive;
  const editItem = {
    label: t('maintenancePlans.edit'),
    icon: Pencil,
    onPress: () => router.push(`/maintenance-plans/${plan.id}/edit`),
  };

  return (
    <Screen title={t('maintenancePlans.plan')} menuItems={canEdit ? [editItem, archiveAction.menuItem] : []}>
      <RecordHeading
        title={plan.title}
        subtitle={joinFacts(formatInterval(plan.intervalDays, t), isActive && formatDueDay(plan.nextDueOn))}
      >
        <MaintenancePlanKindBadge kind={plan.kind} />
        {!isActive && <Badge label={t('common.archived')} />}
      </RecordHeading>
      {isActive && <ScheduleNotice plan={plan} hasOpenOrder={workOrders.items.some(isWorkOrderOpen)} />}
      <FactList facts={[{ label: t('maintenancePlans.form.instructions'), value: plan.description }]} />
      <ListCard>
        <EquipmentLinkRow equipmentId={plan.equipmentId} />
      </ListCard>
      <WorkOrderSection workOrders={workOrders} emptyText={t('maintenancePlans.detail.noOrders')} />
      {archiveAction.sheet}
    </Screen>
  );
}

export function MaintenancePlanDetailScreen({ planId }: { planId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="maintenance_plan" recordId={planId} title={t('maintenancePlans.plan')}>
      {(plan) => <MaintenancePlanDetail plan={plan} />}
    </RecordLoader>
  );
}
