import { ConflictError, ValidationError } from '../errors/domain-errors';
import { assertAllowed } from '../records/record-assertions';
import type { Actor } from '../users/user-schema';
import type { Course, Question } from './course-schema';
import { canAttemptCourse } from './training-permissions';
import type { AttemptInput } from './training-record-schema';

/** The chosen option of each question, or null where none is chosen. */
export type PartialAnswers = (number | null)[];

/** Compares what a learner sees, which excludes `answer`. */
function isSameQuestion(first: Question, second: Question | undefined): boolean {
  return first.text === second?.text && JSON.stringify(first.options) === JSON.stringify(second.options);
}

export function isSameQuiz(first: readonly Question[], second: readonly Question[]): boolean {
  return first.length === second.length && first.every((question, index) => isSameQuestion(question, second[index]));
}

/** Maps answers to `previousQuestions` onto `questions`. A new or edited question has no answer. */
export function remapAnswers(
  previousQuestions: readonly Question[],
  previousAnswers: PartialAnswers,
  questions: readonly Question[],
): PartialAnswers {
  return questions.map((question, index) => {
    const previousIndex = isSameQuestion(question, previousQuestions[index])
      ? index
      : previousQuestions.findIndex((candidate) => isSameQuestion(question, candidate));
    return previousAnswers[previousIndex] ?? null;
  });
}

export function assertCourseUnarchived(course: Course): void {
  if (course.archivedAt !== null) throw new ConflictError('course_archived', `course ${course.id} is archived`);
}

export function assertValidAttempt(actor: Actor, course: Course, { answers, quizVersion }: AttemptInput): void {
  const { id, questions } = course;
  assertCourseUnarchived(course);
  assertAllowed(canAttemptCourse(actor, course), actor, `attempt course ${id}`);
  if (quizVersion !== undefined && quizVersion !== course.quizVersion) {
    throw new ConflictError(
      'quiz_changed',
      `course ${id} has quizVersion ${course.quizVersion}, expected ${quizVersion}`,
    );
  }
  if (answers.length !== questions.length) {
    const message = `answers has length ${answers.length}, expected ${questions.length}`;
    throw new ValidationError('invalid_input', message, 'answers');
  }
  const invalidIndex = answers.findIndex((answer, index) => questions[index]?.options[answer] === undefined);
  if (invalidIndex !== -1) {
    throw new ValidationError('invalid_input', `answers.${invalidIndex} is not an index of options`, 'answers');
  }
}
