import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Column } from '../../ui/layout';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { Screen } from '../../ui/screens/screen';
import { EmptyState } from '../../ui/states/empty-state';
import { spacing } from '../../ui/theme';
import { LearnerSummary } from './learner-summary';
import { TrainingRecordRow } from './training-rows';
import { useMyClassHours, useMyCourses, useMyTrainingRecords } from './use-training';

export function TrainingRecordScreen(): ReactElement {
  const t = useTranslate();
  const { engine } = useSession();
  const records = useMyTrainingRecords();
  const classHours = useMyClassHours();
  const myCourses = useMyCourses();
  const summary = (
    <Column style={{ paddingBottom: spacing.md }}>
      <LearnerSummary classHours={classHours} statuses={myCourses} />
    </Column>
  );
  const emptyState = (
    <EmptyState
      icon={RECORD_ICONS.training_record}
      title={t('common.nothingYet')}
      text={t('training.record.emptyText')}
    >
      <Button label={t('training.record.openCourses')} onPress={() => router.dismissTo('/courses')} />
    </EmptyState>
  );
  return (
    <Screen title={t('training.record.title')} isScrollable={false}>
      <CardList
        items={records}
        getKey={(record) => record.id}
        renderRow={(record) => <TrainingRecordRow record={record} />}
        getSectionTitle={() => t('training.record.attempts')}
        header={records.length > 0 ? summary : undefined}
        emptyState={emptyState}
        onRefresh={() => engine.synchronize()}
      />
    </Screen>
  );
}
