import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import type { Trend } from '@plant-safety/domain/rounds/round-schema';
import { toLocalDate } from '@plant-safety/domain/time/plant-time';
import { formatReading } from '@plant-safety/locales/reading-formatter';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { usePlant } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { getAxisRange } from '../../ui/charts/chart-axis';
import { ChartCard } from '../../ui/charts/chart-card';
import { useAxisDateFormatter } from '../../ui/charts/use-axis-date-formatter';
import { Notice } from '../../ui/notice';
import { joinFacts } from '../../ui/text';

export function DriftNotice({ checkpointName }: { checkpointName?: string }): ReactElement {
  const t = useTranslate();
  return (
    <Notice
      tone="warning"
      icon={TrendingUp}
      title={joinFacts(t('rounds.result.drifting'), checkpointName)}
      text={t('rounds.result.driftText')}
    />
  );
}

export function TrendCard({ trend, children }: PropsWithChildren<{ trend: Trend }>): ReactElement | null {
  const t = useTranslate();
  const { formatShortDateTime } = useTimeFormatter();
  const { timeZone } = usePlant();
  const formatAxisDate = useAxisDateFormatter();
  const { name, unit, min, max, abnormal, points } = trend;
  const values = useMemo(() => points.map(({ value }) => value), [points]);
  const lastPoint = points.at(-1);
  if (!lastPoint) return null;
  const getPoint = (index: number): Trend['points'][number] => points[index] ?? lastPoint;
  const limitValues = [...new Set([min, max])].filter((limit) => limit !== null);
  return (
    <ChartCard
      title={name}
      summary={formatReading(lastPoint.value, unit)}
      summaryColor={abnormal ? 'danger' : 'text'}
      lastPointColor={abnormal ? 'danger' : 'brand'}
      values={values}
      range={getAxisRange([...values, ...limitValues])}
      limits={limitValues.map((value) => ({ value, label: t('rounds.limits.line', { limit: formatDecimal(value) }) }))}
      getAxisLabel={(index) => formatAxisDate(toLocalDate(getPoint(index).at, timeZone))}
      getReadout={(index) => joinFacts(formatShortDateTime(getPoint(index).at), formatDecimal(getPoint(index).value))}
    >
      {children}
    </ChartCard>
  );
}
