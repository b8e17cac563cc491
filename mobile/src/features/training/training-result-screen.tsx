import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import type { Mistake, TrainingRecord } from '@plant-safety/domain/training/training-record-schema';
import { isTrainingDue } from '@plant-safety/domain/training/training-status';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { goBack } from '../../ui/navigation';
import { Notice } from '../../ui/notice';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordLoader } from '../../ui/records/record-loader';
import { Screen, ScreenFooter } from '../../ui/screens/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { ScoreRing } from './score-ring';
import { getCoursePath, openMyTrainingRecord } from './training-navigation';
import { useMyCourses } from './use-training';

function ScoreSummary({ record }: { record: TrainingRecord }): ReactElement {
  const t = useTranslate();
  const { score, passed, correctCount, questionCount, passMark } = record;
  return (
    <Column align="center" gap="lg" style={{ paddingTop: spacing.lg, paddingBottom: spacing.sm }}>
      <ScoreRing size="large" score={score} passed={passed} />
      <Column gap="xs">
        <Text role="heading" variant="largeTitle" align="center">
          {t(passed ? 'training.states.passed' : 'training.result.failed')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('training.result.summary', { correctCount, questionCount, passMark })}
        </Text>
      </Column>
    </Column>
  );
}

function OwnResultRow({ record }: { record: TrainingRecord }): ReactElement {
  const t = useTranslate();
  const { formatDate } = useTimeFormatter();
  if (!record.passed) {
    return (
      <ListRow
        title={t('training.result.readAgain')}
        subtitle={t('training.result.answersHidden')}
        leading={<IconTile icon={BookOpen} tone="brand" />}
        onPress={() => router.dismissTo(getRecordPath('course', record.courseId))}
      />
    );
  }
  return (
    <ListRow
      title={t('training.result.saved')}
      subtitle={
        record.validUntil
          ? t('training.validUntil', { date: formatDate(record.validUntil) })
          : t('training.result.noExpiry')
      }
      leading={<IconTile icon={RECORD_ICONS.training_record} tone="success" />}
      onPress={openMyTrainingRecord}
    />
  );
}

function LearnerRow({ record }: { record: TrainingRecord }): ReactElement | null {
  const { formatDateTime } = useTimeFormatter();
  const learner = useStoredRecord('user', record.userId);
  if (!learner) return null;
  return (
    <ListRow
      title={learner.name}
      subtitle={formatDateTime(record.at)}
      leading={<Avatar name={learner.name} size={40} />}
    />
  );
}

function MistakeCard({ mistake }: { mistake: Mistake }): ReactElement {
  const t = useTranslate();
  return (
    <Card style={{ gap: 10 }}>
      <Text variant="bodyStrong">{mistake.questionText}</Text>
      <Notice
        tone="danger"
        icon={CircleX}
        title={t('training.result.chosenOption', { option: mistake.chosenOption })}
      />
      <Notice
        tone="success"
        icon={CircleCheck}
        title={t('training.result.correctOption', { option: mistake.correctOption })}
      />
    </Card>
  );
}

function TrainingResult({ record }: { record: TrainingRecord }): ReactElement {
  const t = useTranslate();
  const isOwnRecord = useCurrentUser().id === record.userId;
  const isCourseDue = useMyCourses().some(
    (myCourse) => myCourse.course.id === record.courseId && isTrainingDue(myCourse),
  );
  const needsRetake = isOwnRecord && !record.passed && isCourseDue;
  const footer = (
    <ScreenFooter>
      <Button fill variant={needsRetake ? 'secondary' : 'primary'} label={t('common.done')} onPress={goBack} />
      {needsRetake && (
        <Button
          fill
          label={t('training.quiz.retake')}
          onPress={() => router.replace(getCoursePath(record.courseId, 'quiz'))}
        />
      )}
    </ScreenFooter>
  );
  return (
    <Screen title={record.courseTitle} headerKind="close" footer={footer}>
      <ScoreSummary record={record} />
      <ListCard>{isOwnRecord ? <OwnResultRow record={record} /> : <LearnerRow record={record} />}</ListCard>
      {record.mistakes.length > 0 && (
        <Section title={t('training.result.mistakes')}>
          {record.mistakes.map((mistake, index) => (
            <MistakeCard key={index} mistake={mistake} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

export function TrainingResultScreen({ recordId }: { recordId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="training_record" recordId={recordId} title={t('training.result.title')}>
      {(record) => <TrainingResult record={record} />}
    </RecordLoader>
  );
}
