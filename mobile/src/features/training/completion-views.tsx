import {
  getCompletionPercentage,
  type TrainingAssignment,
  type TrainingCounts,
} from '@plant-safety/domain/training/training-progress';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { EmptyState } from '../../ui/states/empty-state';
import { ErrorState } from '../../ui/states/error-state';
import { LoadingSkeleton } from '../../ui/states/loading-skeleton';
import { joinFacts, Text } from '../../ui/text';
import { createThemedStyles, radius, spacing } from '../../ui/theme';
import { TrainingStatusLine } from './training-status-line';

interface ProgressRowProps {
  title: string;
  leading?: ReactNode;
  onPress(): void;
}

function CompletionBar({ counts }: { counts: TrainingCounts }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { assignmentCount, passCount, overdueCount } = counts;
  return (
    <Column style={styles.bar}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.passed, { flex: passCount }]} />
        <View style={{ flex: assignmentCount - passCount - overdueCount }} />
        <View style={[styles.overdue, { flex: overdueCount }]} />
      </View>
      <Row justify="space-between">
        <Text variant="secondary">{t('training.progress.passCount', { passCount, assignmentCount })}</Text>
        {overdueCount > 0 && (
          <Text variant="label" color="danger">
            {t('training.progress.overdueCount', { overdueCount })}
          </Text>
        )}
      </Row>
    </Column>
  );
}

export function CompletionCard({ label, counts }: { label: string; counts: TrainingCounts }): ReactElement | null {
  const percentage = getCompletionPercentage(counts);
  if (percentage === null) return null;
  return (
    <Card style={{ gap: spacing.xs }}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="largeTitle">{`${percentage}%`}</Text>
      <CompletionBar counts={counts} />
    </Card>
  );
}

export function CompletionRow({ counts, ...rowProps }: ProgressRowProps & { counts: TrainingCounts }): ReactElement {
  return (
    <ListRow {...rowProps}>
      <CompletionBar counts={counts} />
    </ListRow>
  );
}

export function AssignmentRow({
  assignment,
  ...rowProps
}: ProgressRowProps & { assignment: TrainingAssignment }): ReactElement {
  const t = useTranslate();
  const { formatDay } = useTimeFormatter();
  const { result } = assignment;
  const resultText = result && joinFacts(t('training.result.score', { score: result.score }), formatDay(result.at));
  return (
    <ListRow subtitle={resultText ?? t('training.progress.notStarted')} hasChevron={false} {...rowProps}>
      <TrainingStatusLine status={assignment} />
    </ListRow>
  );
}

/** Replaces a progress list that has no rows: loading, failed or without assignments. */
export function ProgressPlaceholder({
  query,
}: {
  query: { isPending: boolean; error: Error | null; refetch(): unknown };
}): ReactElement {
  const t = useTranslate();
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  if (query.isPending) return <LoadingSkeleton />;
  return (
    <EmptyState icon={RECORD_ICONS.course} title={t('common.nothingYet')} text={t('training.progress.emptyText')} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { gap: 6, paddingTop: spacing.xs },
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  passed: { backgroundColor: colors.brand },
  overdue: { backgroundColor: colors.danger },
}));
