import { formatDecimal, parseDecimal } from '@plant-safety/domain/numbers/decimal-text';
import { getDeviation, hasLimit, isDrifting } from '@plant-safety/domain/rounds/reading-limits';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import type { Instant } from '@plant-safety/domain/time/instant';
import { formatLimits, formatReading } from '@plant-safety/locales/reading-formatter';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useTranslate } from '../../../session/use-account';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createThemedStyles, spacing } from '../../../ui/theme';
import { ReadingBadge } from '../round-badges';
import type { EntryStore } from './entry-store';
import { RangeBar } from './range-bar';

interface ReadingCardProps {
  checkpoint: Checkpoint;
  entryStore: EntryStore;
  previousReadings: { at: Instant; value: number }[];
  isAbnormal: boolean;
}

function LimitText({ checkpoint, deviation }: { checkpoint: Checkpoint; deviation: number }): ReactElement {
  const t = useTranslate();
  if (deviation === 0) {
    const limits = formatLimits(checkpoint, t);
    return <Text variant="secondary">{limits && t('rounds.limits.normal', { limits })}</Text>;
  }
  return (
    <Text variant="label" color="danger">
      {t(deviation > 0 ? 'rounds.limits.above' : 'rounds.limits.below', {
        deviation: formatReading(Math.abs(deviation), checkpoint.unit),
      })}
    </Text>
  );
}

export function ReadingCard({ checkpoint, entryStore, previousReadings, isAbnormal }: ReadingCardProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { formatShortDateTime } = useTimeFormatter();
  const text = useStore(entryStore, (entry) => entry.text);
  const reading = parseDecimal(text);
  const deviation = reading === null ? 0 : getDeviation(reading, checkpoint);
  const lastReading = previousReadings.at(-1);
  const isInRange = reading !== null && deviation === 0 && hasLimit(checkpoint);
  const showsDrift = isInRange && isDrifting([...previousReadings.map(({ value }) => value), reading], checkpoint);
  const color = isAbnormal ? 'danger' : 'text';
  return (
    <Card style={[styles.card, isAbnormal && styles.abnormalCard]}>
      <Row aria-live="polite" wrap justify="space-between" style={styles.line}>
        <Text variant="reading" color={text ? color : 'textSecondary'} allowFontScaling={false}>
          {text || '_'}
          <Text color="textSecondary" style={styles.unit}>
            {' '}
            {checkpoint.unit}
          </Text>
        </Text>
        {(isAbnormal || isInRange) && <ReadingBadge abnormal={isAbnormal} drifting={showsDrift} />}
      </Row>
      <RangeBar limits={checkpoint} reading={reading} markerColor={color} />
      <Row wrap justify="space-between" style={styles.line}>
        <LimitText checkpoint={checkpoint} deviation={isAbnormal ? deviation : 0} />
        {lastReading && (
          <Text variant="secondary">
            {t('rounds.run.previousReading', {
              value: formatDecimal(lastReading.value),
              time: formatShortDateTime(lastReading.at),
            })}
          </Text>
        )}
      </Row>
      {showsDrift && (
        <Text variant="label" color="warning">
          {t('rounds.result.driftText')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs, paddingVertical: spacing.md, borderWidth: 2 },
  abnormalCard: { borderColor: colors.danger },
  line: { rowGap: 0 },
  unit: { fontSize: 20, letterSpacing: 0 },
}));
