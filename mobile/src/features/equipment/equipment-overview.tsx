import type { Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import { isPermitOpen } from '@plant-safety/domain/permits/permit-status';
import type { Trend } from '@plant-safety/domain/rounds/round-schema';
import { compareNewestFirst } from '@plant-safety/domain/time/instant';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useOnlineQuery } from '../../session/use-online-query';
import { useStoredRecords } from '../../session/use-records';
import { ListSection } from '../../ui/list-section';
import { Notice } from '../../ui/notice';
import { LoadingSkeleton } from '../../ui/states/loading-skeleton';
import { HazardLinkRow } from '../hazards/hazard-rows';
import { useOpenHazards } from '../hazards/use-hazards';
import { PermitLinkRow } from '../permits/permit-rows';
import { RiskPointLinkRow } from '../risk-points/risk-point-rows';
import { useActiveRiskPoints } from '../risk-points/use-risk-points';
import { DriftNotice, TrendCard } from '../rounds/trend-card';
import { DueCheckpointCard } from '../scan/due-checkpoint-card';
import { useOpenWorkOrders } from '../work-orders/use-work-orders';
import { WorkOrderLinkRow } from '../work-orders/work-order-rows';
import { useStoredResults } from './use-equipment-results';

/** Offline, the stored rounds still show which checkpoints are drifting. */
function OfflineTrends({ equipmentId, onRetry }: { equipmentId: string; onRetry(): void }): ReactElement {
  const t = useTranslate();
  const latestResults = new Map(
    [...useStoredResults(equipmentId)].reverse().map((result) => [result.checkpointId, result]),
  );
  return (
    <>
      {[...latestResults.values()]
        .filter((result) => result.drifting)
        .map((result) => (
          <DriftNotice key={result.id} checkpointName={result.checkpointName} />
        ))}
      <Notice tone="neutral" icon={CloudOff} title={t('rounds.history.trendsUnavailable')} onPress={onRetry} />
    </>
  );
}

function renderTrend(trend: Trend): ReactElement {
  return (
    <TrendCard key={trend.id} trend={trend}>
      {trend.drifting && <DriftNotice />}
    </TrendCard>
  );
}

function getUrgency({ abnormal, drifting }: Trend): number {
  return 2 * Number(abnormal) + Number(drifting);
}

function OpenRecords({ equipmentId }: { equipmentId: string }): ReactElement {
  const t = useTranslate();
  const now = useNow();
  const hazards = useOpenHazards().filter((hazard) => hazard.equipmentId === equipmentId);
  const workOrders = useOpenWorkOrders().filter((workOrder) => workOrder.equipmentId === equipmentId);
  const permits = useStoredRecords('permit')
    .filter((permit) => permit.equipmentId === equipmentId && isPermitOpen(permit, now))
    .sort(compareNewestFirst);
  const rows = [
    ...permits.map((permit) => <PermitLinkRow key={permit.id} permit={permit} />),
    ...hazards.map((hazard) => <HazardLinkRow key={hazard.id} hazard={hazard} />),
    ...workOrders.map((workOrder) => <WorkOrderLinkRow key={workOrder.id} workOrder={workOrder} />),
  ];
  return (
    <ListSection title={t('equipment.openRecords')} emptyText={t('equipment.noOpenRecords')}>
      {rows}
    </ListSection>
  );
}

function EquipmentRiskPoints({ equipmentId }: { equipmentId: string }): ReactElement {
  const t = useTranslate();
  const riskPoints = useActiveRiskPoints().filter(({ equipmentIds }) => equipmentIds.includes(equipmentId));
  return (
    <ListSection title={t('riskPoints.riskPoints')}>
      {riskPoints.map(({ id }) => (
        <RiskPointLinkRow key={id} riskPointId={id} />
      ))}
    </ListSection>
  );
}

/** The most urgent trend, the open records and risk points, then the other trends. */
export function EquipmentOverview({ equipment }: { equipment: Equipment }): ReactElement {
  const { data = [], isLoading, error, refetch } = useOnlineQuery<Trend[]>(`/equipment/${equipment.id}/trends`);
  const trends = [...data].sort((first, second) => getUrgency(second) - getUrgency(first));
  return (
    <>
      <DueCheckpointCard />
      {isLoading && <LoadingSkeleton rowCount={2} />}
      {error && <OfflineTrends equipmentId={equipment.id} onRetry={() => void refetch()} />}
      {trends.slice(0, 1).map(renderTrend)}
      <OpenRecords equipmentId={equipment.id} />
      <EquipmentRiskPoints equipmentId={equipment.id} />
      {trends.slice(1).map(renderTrend)}
    </>
  );
}
