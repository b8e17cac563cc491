import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import type { Course } from '@plant-safety/domain/training/course-schema';
import type { TrainingRecord } from '@plant-safety/domain/training/training-record-schema';
import type { TrainingStatus } from '@plant-safety/domain/training/training-status';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { StatusLine } from '../../ui/records/status-line';
import { joinFacts } from '../../ui/text';
import { ScoreRing } from './score-ring';
import { OutcomeBadge, TRAINING_TONES } from './training-badges';
import { openMyTrainingRecord } from './training-navigation';
import { TrainingStatusLine } from './training-status-line';
import { formatClassHours } from './training-text';
import { useMyClassHours } from './use-training';

/** `status` is undefined for a course that is not assigned to the current user. */
export function CourseRow({ course, status }: { course: Course; status: TrainingStatus | undefined }): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      title={course.title}
      subtitle={joinFacts(
        status
          ? t('training.questionCount', { count: course.questions.length })
          : t('training.assigneeCount', { count: course.assigneeIds.length }),
        formatClassHours(course.classHours, t),
      )}
      leading={<IconTile icon={RECORD_ICONS.course} size={48} tone={status && TRAINING_TONES[status.state]} />}
      hasChevron={!status}
      onPress={() => openRecord('course', course.id)}
    >
      {status && <TrainingStatusLine status={status} />}
    </ListRow>
  );
}

export function TrainingRecordRow({ record }: { record: TrainingRecord }): ReactElement {
  const { formatDateTime } = useTimeFormatter();
  return (
    <ListRow
      title={record.courseTitle}
      leading={<ScoreRing size="small" score={record.score} passed={record.passed} />}
      hasChevron={false}
      onPress={() => openRecord('training_record', record.id)}
    >
      <StatusLine detail={formatDateTime(record.at)}>
        <OutcomeBadge passed={record.passed} />
      </StatusLine>
    </ListRow>
  );
}

/** A record within its course's screen, where the course title would be redundant. */
export function AttemptRow({ record }: { record: TrainingRecord }): ReactElement {
  const t = useTranslate();
  const { formatDateTime } = useTimeFormatter();
  return (
    <ListRow
      title={t(record.passed ? 'training.states.passed' : 'training.result.failed')}
      subtitle={formatDateTime(record.at)}
      leading={<ScoreRing size="small" score={record.score} passed={record.passed} />}
      onPress={() => openRecord('training_record', record.id)}
    />
  );
}

export function MyTrainingRecordRow(): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      title={t('training.record.title')}
      subtitle={t('training.record.hoursSummary', { hours: formatDecimal(useMyClassHours()) })}
      leading={<IconTile icon={RECORD_ICONS.training_record} />}
      onPress={openMyTrainingRecord}
    />
  );
}
