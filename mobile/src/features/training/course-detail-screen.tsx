import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import type { Course } from '@plant-safety/domain/training/course-schema';
import { canEditCourses, canReadTrainingProgress } from '@plant-safety/domain/training/training-permissions';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { Badge } from '../../ui/badge';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { Notice } from '../../ui/notice';
import { RecordHeading } from '../../ui/records/record-heading';
import { RecordLoader } from '../../ui/records/record-loader';
import { useArchiveAction } from '../../ui/records/use-archive-action';
import { Screen } from '../../ui/screens/screen';
import { Section } from '../../ui/section';
import { StatisticCard } from '../../ui/statistic-card';
import { MaterialText } from './material-text';
import { QuizFooter } from './quiz-footer';
import { TRAINING_TONES, TrainingStateBadge } from './training-badges';
import { getCoursePath, openCourseProgress, openMyTrainingRecord } from './training-navigation';
import { AttemptRow } from './training-rows';
import { useDeadlineText } from './training-status-line';
import { useMaterialFile } from './use-material-file';
import { useMyCourses, useMyTrainingRecords } from './use-training';

const MAX_LISTED_ATTEMPT_COUNT = 3;

function PdfCard({ course, materialUrl }: { course: Course; materialUrl: string }): ReactElement {
  const t = useTranslate();
  const { uri } = useMaterialFile(course.id, materialUrl, { shouldDownload: false });
  return (
    <ListCard>
      <ListRow
        title={course.materialName || t('training.material.pdf')}
        subtitle={t(uri ? 'training.material.stored' : 'training.material.notStored')}
        leading={<IconTile icon={FileText} tone="brand" />}
        onPress={() => router.push(getCoursePath(course.id, 'material'))}
      />
    </ListCard>
  );
}

function MaterialSection({ course }: { course: Course }): ReactElement | null {
  const t = useTranslate();
  if (!course.materialUrl && !course.materialText) return null;
  return (
    <Section title={t('training.material.title')}>
      {course.materialUrl ? <PdfCard course={course} materialUrl={course.materialUrl} /> : null}
      {course.materialText ? <MaterialText text={course.materialText} /> : null}
    </Section>
  );
}

function AttemptSection({ courseId }: { courseId: string }): ReactElement {
  const t = useTranslate();
  const records = useMyTrainingRecords().filter((record) => record.courseId === courseId);
  return (
    <ListSection
      title={t('training.detail.attempts')}
      link={{ label: t('common.seeAll'), onPress: openMyTrainingRecord }}
    >
      {records.slice(0, MAX_LISTED_ATTEMPT_COUNT).map((record) => (
        <AttemptRow key={record.id} record={record} />
      ))}
    </ListSection>
  );
}

function CourseDetail({ course }: { course: Course }): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const status = useMyCourses().find((myCourse) => myCourse.course.id === course.id);
  const archiveAction = useArchiveAction({
    recordType: 'course',
    recordId: course.id,
    title: t('training.detail.archive'),
    text: t('training.detail.archiveText'),
  });
  const isArchived = course.archivedAt !== null;
  const editorMenuItems = [
    { label: t('training.editor.edit'), icon: Pencil, onPress: () => router.push(getCoursePath(course.id, 'edit')) },
    archiveAction.menuItem,
  ];
  return (
    <Screen
      title={t('training.course')}
      menuItems={canEditCourses(user) && !isArchived ? editorMenuItems : []}
      footer={<QuizFooter course={course} navigate={router.push} />}
    >
      <RecordHeading title={course.title} subtitle={useDeadlineText(status ?? { state: 'due', dueOn: course.dueOn })}>
        {status && <TrainingStateBadge state={status.state} />}
        {isArchived && <Badge label={t('common.archived')} />}
      </RecordHeading>
      {(status?.state === 'expiring' || status?.state === 'expired') && (
        <Notice
          tone={TRAINING_TONES[status.state]}
          icon={RefreshCw}
          title={t('training.detail.renewalTitle')}
          text={t('training.detail.renewalText')}
        />
      )}
      <StatisticCard
        statistics={[
          { label: t('training.questions'), value: course.questions.length },
          { label: t('training.passMark'), value: course.passMark },
          { label: t('training.classHours'), value: formatDecimal(course.classHours) },
        ]}
      />
      {canReadTrainingProgress(user) && !isArchived && (
        <ListCard>
          <ListRow
            title={t('training.progress.title')}
            subtitle={t('training.assigneeCount', { count: course.assigneeIds.length })}
            leading={<IconTile icon={ChartColumn} />}
            onPress={() => openCourseProgress(course.id)}
          />
        </ListCard>
      )}
      <MaterialSection course={course} />
      <AttemptSection courseId={course.id} />
      {archiveAction.sheet}
    </Screen>
  );
}

export function CourseDetailScreen({ courseId }: { courseId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="course" recordId={courseId} title={t('training.course')}>
      {(course) => <CourseDetail course={course} />}
    </RecordLoader>
  );
}
