import { PERMIT_ENDING_HOURS, type Figure } from '@plant-safety/domain/dashboard/dashboard-figures';
import type { Dashboard } from '@plant-safety/domain/dashboard/dashboard-schema';
import { getCompletionPercentage } from '@plant-safety/domain/training/training-progress';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { joinFacts, Text } from '../../ui/text';
import { typography } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { openFigureList } from './figure-groups';
import type { DashboardSectionProps } from './use-dashboard';

function formatPct(percentage: number | null): string {
  return percentage === null ? '–' : `${percentage}%`;
}

/** `children` are the text below the value. */
function FigureTile({
  label,
  value,
  onPress,
  children,
}: PropsWithChildren<{ label: string; value: string | number; onPress(): void }>): ReactElement {
  return (
    <Touchable style={styles.tile} onPress={onPress}>
      <Card style={styles.card}>
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="largeTitle">{value}</Text>
        <Text variant="caption" style={styles.detail}>
          {children}
        </Text>
      </Card>
    </Touchable>
  );
}

/** The change from the previous period, or the counts when there is none. */
function RoundsDetail({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const t = useTranslate();
  const { counts, roundsCompletionPct: currentPct, previousRoundsCompletionPct: previousPct } = dashboard;
  if (currentPct === null || previousPct === null || currentPct === previousPct) {
    return (
      <>{t('dashboard.ratio', { part: counts.completedRounds, total: counts.completedRounds + counts.missedRounds })}</>
    );
  }
  const hasImproved = currentPct > previousPct;
  return (
    <Text variant="badge" color={hasImproved ? 'success' : 'danger'}>
      {t('dashboard.previousPct', { arrow: hasImproved ? '↑' : '↓', percentage: formatPct(previousPct) })}
    </Text>
  );
}

export function KeyFigureTiles({ dashboard, areaId }: DashboardSectionProps): ReactElement {
  const t = useTranslate();
  const { counts, roundsCompletionPct } = dashboard;
  const openList = (figure: Figure): void => openFigureList({ figure, areaId });
  return (
    <>
      <Row gap="md" align="stretch">
        <FigureTile
          label={t('dashboard.groups.rounds')}
          value={formatPct(roundsCompletionPct)}
          onPress={() => openList('completedRounds')}
        >
          <RoundsDetail dashboard={dashboard} />
        </FigureTile>
        <FigureTile
          label={t('dashboard.groups.openHazards')}
          value={counts.openHazards}
          onPress={() => openList('openHazards')}
        >
          <Text variant="badge" color={counts.openMajorHazards > 0 ? 'danger' : 'textSecondary'}>
            {t('dashboard.majorCount', { total: counts.openMajorHazards })}
          </Text>
          {` · ${t('dashboard.generalCount', { total: counts.openGeneralHazards })}`}
        </FigureTile>
      </Row>
      <Row gap="md" align="stretch">
        <FigureTile
          label={t('dashboard.groups.overdueItems')}
          value={counts.overdueItems}
          onPress={() => openList('overdueItems')}
        >
          {joinFacts(
            counts.overdueRounds > 0 && t('dashboard.roundCount', { count: counts.overdueRounds }),
            counts.overdueHazards > 0 && t('dashboard.hazardCount', { count: counts.overdueHazards }),
            counts.overdueWorkOrders > 0 && t('dashboard.workOrderCount', { count: counts.overdueWorkOrders }),
          )}
        </FigureTile>
        <FigureTile
          label={t('dashboard.groups.activePermits')}
          value={counts.activePermits}
          onPress={() => openList('activePermits')}
        >
          {counts.activePermits > 0 &&
            t('dashboard.endingCount', { total: counts.endingPermits, hours: PERMIT_ENDING_HOURS })}
        </FigureTile>
      </Row>
    </>
  );
}

export function ComplianceTiles({ dashboard, areaId }: DashboardSectionProps): ReactElement {
  const t = useTranslate();
  const { counts, onTimeFixPct, training } = dashboard;
  return (
    <Row gap="md" align="stretch">
      <FigureTile
        label={t('dashboard.groups.fixes')}
        value={formatPct(onTimeFixPct)}
        onPress={() => openFigureList({ figure: 'onTimeFixes', areaId })}
      >
        {t('dashboard.ratio', { part: counts.onTimeFixes, total: counts.onTimeFixes + counts.lateFixes })}
      </FigureTile>
      <FigureTile
        label={t('dashboard.training')}
        value={formatPct(getCompletionPercentage(training))}
        onPress={() => router.push({ pathname: '/training-progress', params: areaId ? { areaId } : {} })}
      >
        {t('dashboard.ratio', { part: training.passCount, total: training.assignmentCount })}
      </FigureTile>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, gap: 2, padding: 14 },
  // These align the values of adjacent tiles when one label wraps or one detail is empty.
  label: { flexGrow: 1 },
  detail: { minHeight: typography.caption.lineHeight },
});
