import { getLatestResults } from '@plant-safety/domain/rounds/round-status';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useStoredRecord } from '../../../session/use-records';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { Badge, TagBadge } from '../../../ui/badge';
import { IconButton } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { SegmentedProgress } from '../../../ui/segmented-progress';
import { Text } from '../../../ui/text';
import { spacing, type ColorName } from '../../../ui/theme';
import { getResultAppearance } from '../result-rows';
import type { RoundRun } from './use-round-run';

// A longer name is set smaller, so that the reading stays visible above the keypad.
const MAX_TITLE_LENGTH = 32;

export interface StepProps {
  run: RoundRun;
  checkpoint: Checkpoint;
}

export function OverviewButton({ onPress }: { onPress(): unknown }): ReactElement {
  const t = useTranslate();
  return <IconButton icon={ListChecks} label={t('rounds.run.overview')} onPress={onPress} />;
}

export function CheckpointHeading({ run: { round, route, arrivals }, checkpoint }: StepProps): ReactElement {
  const t = useTranslate();
  const { formatTime } = useTimeFormatter();
  const equipment = useStoredRecord('equipment', checkpoint.equipmentId);
  const latestResults = getLatestResults(round);
  const scannedAt = arrivals.get(checkpoint.qrCode);

  function getSegmentColor({ id }: Checkpoint): ColorName {
    const result = latestResults.get(id);
    if (result) return getResultAppearance(result).color;
    return id === checkpoint.id ? 'text' : 'border';
  }

  return (
    <Column gap="xs">
      <SegmentedProgress segmentColors={route.checkpoints.map(getSegmentColor)} />
      <Row justify="space-between" style={{ minHeight: 24, marginTop: spacing.sm }}>
        <Text variant="secondary">
          {t('rounds.run.position', {
            index: route.checkpoints.indexOf(checkpoint) + 1,
            total: route.checkpoints.length,
          })}
        </Text>
        {scannedAt ? (
          <Badge tone="success" icon={Check} label={t('rounds.run.scannedAt', { time: formatTime(scannedAt) })} />
        ) : null}
        {scannedAt === null && <Badge label={t('rounds.result.notScanned')} />}
      </Row>
      <Text role="heading" variant={checkpoint.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
        {checkpoint.name}
      </Text>
      {equipment && (
        <Row>
          <TagBadge tag={equipment.tag} />
          <Text variant="secondary" numberOfLines={1}>
            {equipment.name}
          </Text>
        </Row>
      )}
    </Column>
  );
}
