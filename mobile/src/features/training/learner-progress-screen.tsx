import type { LearnerProgress } from '@plant-safety/domain/training/training-progress';
import type { TrainingRecord } from '@plant-safety/domain/training/training-record-schema';
import { compareTrainingStatuses } from '@plant-safety/domain/training/training-status';
import type { ReactElement, ReactNode } from 'react';
import { useTranslate } from '../../session/use-account';
import { useOnlineList, useOnlineQuery } from '../../session/use-online-query';
import { useRecordTable, useStoredRecord } from '../../session/use-records';
import { ListCard } from '../../ui/card';
import { CardList } from '../../ui/card-list';
import { Column } from '../../ui/layout';
import { openRecord } from '../../ui/navigation';
import { Screen } from '../../ui/screens/screen';
import { Section } from '../../ui/section';
import { ErrorState } from '../../ui/states/error-state';
import { LoadingSkeleton } from '../../ui/states/loading-skeleton';
import { spacing } from '../../ui/theme';
import { HolderCertificateSection } from '../certificates/certificate-rows';
import { AssignmentRow, ProgressPlaceholder } from './completion-views';
import { LearnerSummary } from './learner-summary';
import { TrainingRecordRow } from './training-rows';

function LearnerOverview({ userId, progress }: { userId: string; progress: LearnerProgress }): ReactElement {
  const t = useTranslate();
  const courseTable = useRecordTable('course');
  const assignments = [...progress.assignments].sort(compareTrainingStatuses);
  return (
    <Column style={{ paddingBottom: spacing.md }}>
      <LearnerSummary classHours={progress.classHoursThisYear} statuses={assignments} />
      {assignments.length > 0 && (
        <Section title={t('training.progress.courses')}>
          <ListCard>
            {assignments.map((assignment) => (
              <AssignmentRow
                key={assignment.courseId}
                title={courseTable.get(assignment.courseId)?.title ?? t('training.course')}
                assignment={assignment}
                onPress={() => openRecord('course', assignment.courseId)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <HolderCertificateSection holderId={userId} />
    </Column>
  );
}

export function LearnerProgressScreen({ userId }: { userId: string }): ReactElement {
  const t = useTranslate();
  const title = useStoredRecord('user', userId)?.name ?? t('training.progress.title');
  const query = useOnlineQuery<LearnerProgress>(`/training-progress/users/${userId}`);
  const records = useOnlineList<TrainingRecord>('/training-records', { userId });

  function renderRecordStatus(): ReactNode {
    if (records.isLoading) return <LoadingSkeleton rowCount={1} />;
    return records.error && <ErrorState error={records.error} onRetry={records.reload} />;
  }

  function refreshProgress(): Promise<unknown> {
    records.reload();
    return query.refetch();
  }

  if (!query.data) {
    return (
      <Screen title={title}>
        <ProgressPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <Screen title={title} isScrollable={false}>
      <CardList
        items={records.items}
        getKey={(record) => record.id}
        renderRow={(record) => <TrainingRecordRow record={record} />}
        getSectionTitle={() => t('training.record.attempts')}
        header={<LearnerOverview userId={userId} progress={query.data} />}
        emptyState={renderRecordStatus()}
        footer={renderRecordStatus()}
        onRefresh={refreshProgress}
        onEndReached={records.loadMore}
      />
    </Screen>
  );
}
