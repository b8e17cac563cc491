import type { ActionContext } from '../records/action-context';
import { assertCurrentVersion } from '../records/record-assertions';
import type { Course, CourseInput, CourseUpdate } from './course-schema';
import { assertCourseUnarchived, isSameQuiz } from './quiz-rules';

export function createCourse(input: CourseInput, context: ActionContext & { plantId: string }): Course {
  return {
    materialText: null,
    materialUrl: null,
    materialName: null,
    dueOn: null,
    classHours: 0,
    validityMonths: null,
    ...input,
    id: input.id ?? context.commandId,
    plantId: context.plantId,
    quizVersion: 1,
    remindedAt: null,
    version: 1,
    archivedAt: null,
    createdAt: context.now,
  };
}

/** Returns the course's next version. */
export function reviseCourse(previousCourse: Course, input: CourseUpdate): Course {
  assertCourseUnarchived(previousCourse);
  assertCurrentVersion(previousCourse, input.version);

  const course = { ...previousCourse, ...input, version: previousCourse.version + 1 };
  if (!isSameQuiz(course.questions, previousCourse.questions)) course.quizVersion += 1;
  if (course.materialUrl !== previousCourse.materialUrl) course.materialName = input.materialName ?? null;
  return course;
}
