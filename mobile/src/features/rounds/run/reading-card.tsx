import { formatDecimal, parseDecimal } from '@plant-safety/domain/numbers/decimal-text';
import { getDeviation, isDrifting } from '@plant-safety/domain/rounds/reading-limits';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import type { Instant } from '@plant-safety/domain/time/instant';
import { formatLimits, formatReading } from '@plant-safety/locales/reading-formatter';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useTranslate } from '../../../session/use-account';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createThemedStyles, spacing } from '../../../ui/theme';
import { DriftNotice } from '../trend-card';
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
  const color = isAbnormal ? 'danger' : 'text';
  return (
    <>
      <Card style={[styles.card, isAbnormal && styles.abnormalCard]}>
        <Row aria-live="polite" wrap justify="space-between" style={styles.line}>
          <Text variant="reading" color={text ? color : 'textSecondary'} allowFontScaling={false}>
            {text || '_'}
            <Text color="textSecondary" style={styles.unit}>
              {' '}
              {checkpoint.unit}
            </Text>
          </Text>
          {isAbnormal && <Badge tone="danger" icon={TriangleAlert} label={t('rounds.result.abnormal')} />}
          {reading !== null && deviation === 0 && (
            <Badge tone="success" icon={Check} label={t('rounds.result.normal')} />
          )}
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
      </Card>
      {reading !== null && isDrifting([...previousReadings.map(({ value }) => value), reading], checkpoint) && (
        <DriftNotice />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs, paddingVertical: spacing.md, borderWidth: 2 },
  abnormalCard: { borderColor: colors.danger },
  line: { rowGap: 0 },
  unit: { fontSize: 20, letterSpacing: 0 },
}));
