import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import type { Course } from '@plant-safety/domain/training/course-schema';
import { canAttemptCourse } from '@plant-safety/domain/training/training-permissions';
import { router, useNavigation } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { usePlantState } from '../../session/use-session';
import { Button } from '../../ui/button';
import { playHaptic } from '../../ui/haptics';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { RecordLoader } from '../../ui/records/record-loader';
import { Screen, ScreenFooter } from '../../ui/screens/screen';
import { SegmentedProgress } from '../../ui/segmented-progress';
import { EmptyState } from '../../ui/states/empty-state';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { QuizOption } from './quiz-option';
import { useQuiz } from './use-quiz';

function QuestionPage({ course }: { course: Course }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const isOnline = usePlantState((state) => state.isOnline);
  const { questions, answers, questionIndex, isEdited, selectOption, showQuestion, submitAnswers } = useQuiz(course);
  const question = questions[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;

  const submission = useAction(async () => {
    const record = await submitAnswers();
    playHaptic(record.passed ? 'success' : 'warning');
    if (navigation.isFocused()) router.replace(getRecordPath('training_record', record.id));
  });

  const footer = (
    <ScreenFooter>
      {questionIndex > 0 && (
        <Button
          fill
          variant="secondary"
          label={t('training.quiz.previous')}
          disabled={submission.isRunning}
          onPress={() => showQuestion(questionIndex - 1)}
        />
      )}
      <Button
        fill
        style={{ flexGrow: 4 }}
        label={t(isLastQuestion ? 'training.quiz.submit' : 'training.quiz.next')}
        disabled={answers[questionIndex] === null}
        isBusy={submission.isRunning}
        onPress={isLastQuestion ? submission.run : () => showQuestion(questionIndex + 1)}
      />
    </ScreenFooter>
  );
  return (
    // The key resets the scroll position for each question.
    <Screen key={questionIndex} title={course.title} headerKind="close" footer={footer}>
      <SegmentedProgress segmentColors={answers.map((answer) => (answer === null ? 'border' : 'brand'))} />
      {isEdited && (
        <Notice
          tone="info"
          icon={RefreshCw}
          title={t('training.quiz.changedTitle')}
          text={t('training.quiz.changedText')}
        />
      )}
      <Column gap="xs" style={{ paddingVertical: spacing.sm }}>
        <Text variant="label" color="textSecondary">
          {t('training.quiz.position', { index: questionIndex + 1, total: questions.length })}
        </Text>
        <Text role="heading" variant="title">
          {question?.text}
        </Text>
      </Column>
      <Column role="radiogroup" aria-label={question?.text}>
        {question?.options.map((option, optionIndex) => (
          <QuizOption
            key={optionIndex}
            text={option}
            optionIndex={optionIndex}
            isSelected={answers[questionIndex] === optionIndex}
            onSelect={() => selectOption(optionIndex)}
          />
        ))}
      </Column>
      {isLastQuestion && !isOnline && (
        <Notice
          tone="neutral"
          icon={CloudOff}
          title={t('training.quiz.offlineTitle')}
          text={t('training.quiz.offlineText')}
        />
      )}
    </Screen>
  );
}

function UnavailableQuiz({ title }: { title: string }): ReactElement {
  const t = useTranslate();
  return (
    <Screen title={title} headerKind="close">
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t('training.quiz.unavailableTitle')}
        text={t('training.quiz.unavailableText')}
      />
    </Screen>
  );
}

export function QuizScreen({ courseId }: { courseId: string }): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  return (
    <RecordLoader recordType="course" recordId={courseId} title={t('training.course')}>
      {(course) =>
        canAttemptCourse(user, course) ? <QuestionPage course={course} /> : <UnavailableQuiz title={course.title} />
      }
    </RecordLoader>
  );
}
