import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import type { Course } from '@plant-safety/domain/training/course-schema';
import { canEditCourses } from '@plant-safety/domain/training/training-permissions';
import { countAssignments, type CourseProgress } from '@plant-safety/domain/training/training-progress';
import { compareTrainingStatuses, isTrainingDue } from '@plant-safety/domain/training/training-status';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useOnlineQuery } from '../../session/use-online-query';
import { useCurrentUser, useRecordTable } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { compareNames } from '../../ui/compare-text';
import { Column } from '../../ui/layout';
import { RecordHeading } from '../../ui/records/record-heading';
import { RecordLoader } from '../../ui/records/record-loader';
import { Screen, ScreenFooter } from '../../ui/screens/screen';
import { spacing } from '../../ui/theme';
import { showSuccessToast } from '../../ui/toast';
import { AssignmentRow, CompletionCard, ProgressPlaceholder } from './completion-views';
import { openLearnerProgress } from './training-navigation';

function ReminderFooter({ courseId, recipientCount }: { courseId: string; recipientCount: number }): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();

  async function sendReminder(): Promise<void> {
    await runOnlineCommand({ path: `${getRecordPath('course', courseId)}/remind` });
    showSuccessToast(t('training.progress.reminded'));
  }

  return (
    <ScreenFooter>
      <Button
        fill
        icon={BellRing}
        label={t('training.progress.remind', { count: recipientCount })}
        onPress={sendReminder}
      />
    </ScreenFooter>
  );
}

function CourseProgressList({ course }: { course: Course }): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const userTable = useRecordTable('user');
  const { formatDateTime } = useTimeFormatter();
  const query = useOnlineQuery<CourseProgress>(`/training-progress/courses/${course.id}`);
  const assignments = (query.data?.assignments ?? [])
    .map((assignment) => ({ ...assignment, name: userTable.get(assignment.userId)?.name ?? '' }))
    .sort((first, second) => compareTrainingStatuses(first, second) || compareNames(first, second));
  const recipientCount = assignments.filter(
    (assignment) => isTrainingDue(assignment) && assignment.userId !== user.id,
  ).length;
  const canRemind = canEditCourses(user) && recipientCount > 0;
  const reminderText =
    course.remindedAt && t('training.progress.lastReminder', { time: formatDateTime(course.remindedAt) });

  const header = (
    <Column style={{ paddingBottom: spacing.md }}>
      <RecordHeading title={course.title} subtitle={reminderText ?? undefined} />
      <CompletionCard label={t('training.progress.completion')} counts={countAssignments(assignments)} />
    </Column>
  );
  return (
    <Screen
      title={t('training.progress.title')}
      isScrollable={false}
      footer={canRemind && <ReminderFooter courseId={course.id} recipientCount={recipientCount} />}
    >
      <CardList
        items={assignments}
        getKey={(assignment) => assignment.userId}
        renderRow={(assignment) => (
          <AssignmentRow
            title={assignment.name}
            leading={<Avatar name={assignment.name} size={40} />}
            assignment={assignment}
            onPress={() => openLearnerProgress(assignment.userId)}
          />
        )}
        getSectionTitle={(assignment) =>
          t(isTrainingDue(assignment) ? 'training.dueCourses' : 'training.states.passed')
        }
        header={header}
        emptyState={<ProgressPlaceholder query={query} />}
        onRefresh={() => query.refetch({ throwOnError: true })}
      />
    </Screen>
  );
}

export function CourseProgressScreen({ courseId }: { courseId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="course" recordId={courseId} title={t('training.progress.title')}>
      {(course) => <CourseProgressList course={course} />}
    </RecordLoader>
  );
}
