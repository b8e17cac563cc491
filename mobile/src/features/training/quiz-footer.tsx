import type { Course } from '@plant-safety/domain/training/course-schema';
import { isTrainingDue } from '@plant-safety/domain/training/training-status';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { ScreenFooter } from '../../ui/screens/screen';
import { getCoursePath } from './training-navigation';
import { useHasQuizDraft } from './use-quiz';
import { useMyCourses, useMyTrainingRecords } from './use-training';

/** The button that opens the quiz, for an assignee of `course`. */
export function QuizFooter({
  course,
  navigate,
}: {
  course: Course;
  navigate(path: string): void;
}): ReactElement | null {
  const t = useTranslate();
  const status = useMyCourses().find((myCourse) => myCourse.course.id === course.id);
  const hasAttempt = useMyTrainingRecords().some(({ courseId }) => courseId === course.id);
  const hasDraft = useHasQuizDraft(course.id);
  if (!status) return null;
  const startLabel = t(hasAttempt ? 'training.quiz.retake' : 'training.quiz.start');
  return (
    <ScreenFooter>
      <Button
        fill
        variant={hasDraft || isTrainingDue(status) ? 'primary' : 'secondary'}
        label={hasDraft ? t('training.quiz.resume') : startLabel}
        onPress={() => navigate(getCoursePath(course.id, 'quiz'))}
      />
    </ScreenFooter>
  );
}
