import type { Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import type { Trend } from '@plant-safety/domain/rounds/round-schema';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useOnlineQuery } from '../../session/use-online-query';
import { Card, ListCard } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { LoadingSkeleton } from '../../ui/states/loading-skeleton';
import { Text } from '../../ui/text';
import { HazardLinkRow } from '../hazards/hazard-rows';
import { useOpenHazards } from '../hazards/use-hazards';
import { DriftNotice, TrendCard } from '../rounds/trend-card';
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
  const hazards = useOpenHazards().filter((hazard) => hazard.equipmentId === equipmentId);
  const rows = [...hazards.map((hazard) => <HazardLinkRow key={hazard.id} hazard={hazard} />)];
  return (
    <Section title={t('equipment.openRecords')}>
      {rows.length > 0 ? (
        <ListCard>{rows}</ListCard>
      ) : (
        <Card>
          <Text color="textSecondary">{t('equipment.noOpenRecords')}</Text>
        </Card>
      )}
    </Section>
  );
}

/** The most urgent trend, the open records, then the other trends. */
export function EquipmentOverview({ equipment }: { equipment: Equipment }): ReactElement {
  const { data = [], isLoading, error, refetch } = useOnlineQuery<Trend[]>(`/equipment/${equipment.id}/trends`);
  const trends = [...data].sort((first, second) => getUrgency(second) - getUrgency(first));
  return (
    <>
      {isLoading && <LoadingSkeleton rowCount={2} />}
      {error && <OfflineTrends equipmentId={equipment.id} onRetry={() => void refetch()} />}
      {trends.slice(0, 1).map(renderTrend)}
      <OpenRecords equipmentId={equipment.id} />
      {trends.slice(1).map(renderTrend)}
    </>
  );
}
