import { compareInstants } from '@plant-safety/domain/time/instant';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Column } from '../../ui/layout';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import { spacing } from '../../ui/theme';
import { LearnerSummary } from './learner-summary';
import { TrainingRecordRow } from './training-rows';
import { useMyClassHours, useMyCourses, useMyTrainingRecords } from './use-training';

export function TrainingRecordScreen(): ReactElement {
  const t = useTranslate();
  const hasRecords = useMyTrainingRecords().length > 0;
  const classHours = useMyClassHours();
  const myCourses = useMyCourses();
  const summary = (
    <Column style={{ paddingBottom: spacing.md }}>
      <LearnerSummary classHours={classHours} statuses={myCourses} />
    </Column>
  );
  return (
    <RecordListScreen
      title={t('training.record.title')}
      recordType="training_record"
      views={[{ key: 'all', label: t('common.all'), matches: () => true }]}
      compareRecords={(first, second) => compareInstants(second.at, first.at)}
      searchPlaceholder={t('training.searchPlaceholder')}
      getSearchTexts={(record) => [record.courseTitle]}
      getTime={(record) => record.at}
      getSectionTitle={() => t('training.record.attempts')}
      listHeader={hasRecords ? summary : undefined}
      renderRow={(record) => <TrainingRecordRow record={record} />}
      emptyIcon={RECORD_ICONS.training_record}
      emptyText={t('training.record.emptyText')}
      emptyAction={{ label: t('training.record.openCourses'), onPress: () => router.dismissTo('/courses') }}
    />
  );
}
