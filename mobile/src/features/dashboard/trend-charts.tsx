import { getSuccessPct, type Figure } from '@plant-safety/domain/dashboard/dashboard-figures';
import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { getCountAxisRange, getPercentageAxisRange } from '../../ui/charts/chart-axis';
import { ChartCard } from '../../ui/charts/chart-card';
import { LegendSwatch } from '../../ui/charts/legend-swatch';
import { useAxisDateFormatter } from '../../ui/charts/use-axis-date-formatter';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { joinFacts, Text } from '../../ui/text';
import { createThemedStyles, radius, spacing, touchTarget, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { openFigureList } from './figure-groups';
import type { DashboardSectionProps } from './use-dashboard';

/** The period's total of one series. With `color`, it is also the legend. */
function SeriesTotal({
  dashboard,
  areaId,
  figure,
  color,
}: DashboardSectionProps & { figure: Figure; color?: ColorName }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <Touchable style={styles.total} onPress={() => openFigureList({ figure, areaId })}>
      {color && <LegendSwatch color={color} />}
      <Text variant="secondary" style={styles.totalLabel}>
        {t(`dashboard.figures.${figure}`)}
      </Text>
      <Text variant="bodyStrong">{dashboard.counts[figure]}</Text>
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  );
}

function useDateLabels(dates: LocalDate[]): (index: number) => string {
  const formatAxisDate = useAxisDateFormatter();
  return (index) => (dates[index] ? formatAxisDate(dates[index]) : '');
}

/** Omits the days on which no round was due. */
export function RoundsChart(props: DashboardSectionProps): ReactElement {
  const t = useTranslate();
  const { dates, dailyCounts } = props.dashboard;
  const days = dates.flatMap((date, index) => {
    const percentage = getSuccessPct(dailyCounts.completedRounds[index] ?? 0, dailyCounts.missedRounds[index] ?? 0);
    return percentage === null ? [] : [{ date, percentage }];
  });
  const values = days.map(({ percentage }) => percentage);
  const getDateLabel = useDateLabels(days.map(({ date }) => date));
  const getReadout = (index: number): string => joinFacts(getDateLabel(index), `${values[index]}%`);
  return (
    <ChartCard
      title={t('dashboard.roundsChart')}
      summary={values.length > 0 ? getReadout(values.length - 1) : undefined}
      summaryColor="textSecondary"
      values={values}
      range={getPercentageAxisRange(values)}
      axisSuffix="%"
      getAxisLabel={getDateLabel}
      getReadout={getReadout}
    >
      {values.length > 0 ? (
        <Row wrap>
          <SeriesTotal {...props} figure="completedRounds" />
          <SeriesTotal {...props} figure="missedRounds" />
        </Row>
      ) : (
        <Text color="textSecondary">{t('dashboard.noRounds')}</Text>
      )}
    </ChartCard>
  );
}

function listRunningTotals(counts: number[]): number[] {
  const totals: number[] = [];
  for (const count of counts) totals.push((totals.at(-1) ?? 0) + count);
  return totals;
}

export function HazardsChart(props: DashboardSectionProps): ReactElement {
  const t = useTranslate();
  const { dates, dailyCounts } = props.dashboard;
  const getDateLabel = useDateLabels(dates);
  const reportedTotals = listRunningTotals(dailyCounts.reportedHazards);
  const closedTotals = listRunningTotals(dailyCounts.closedHazards);
  return (
    <ChartCard
      title={t('dashboard.hazardsChart')}
      values={closedTotals}
      comparison={{ values: reportedTotals, color: 'warning' }}
      range={getCountAxisRange([...reportedTotals, ...closedTotals])}
      getAxisLabel={getDateLabel}
      getReadout={(index) =>
        joinFacts(
          getDateLabel(index),
          `${t('dashboard.figures.reportedHazards')} ${reportedTotals[index]}`,
          `${t('dashboard.figures.closedHazards')} ${closedTotals[index]}`,
        )
      }
    >
      <Row wrap>
        <SeriesTotal {...props} figure="reportedHazards" color="warning" />
        <SeriesTotal {...props} figure="closedHazards" color="brand" />
      </Row>
    </ChartCard>
  );
}

export function PermitsChart(props: DashboardSectionProps): ReactElement {
  const t = useTranslate();
  const values = props.dashboard.dailyCounts.startedPermits;
  const getDateLabel = useDateLabels(props.dashboard.dates);
  const getReadout = (index: number): string => joinFacts(getDateLabel(index), String(values[index]));
  return (
    <ChartCard
      title={t('dashboard.permitsChart')}
      summary={getReadout(values.length - 1)}
      summaryColor="textSecondary"
      values={values}
      hasBars
      range={getCountAxisRange(values)}
      getAxisLabel={getDateLabel}
      getReadout={getReadout}
    >
      <SeriesTotal {...props} figure="startedPermits" />
    </ChartCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  total: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: touchTarget.minimum,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  totalLabel: { flexGrow: 1 },
}));
