import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { getFileId } from '@plant-safety/domain/files/file-schema';
import { archiveRecord } from '@plant-safety/domain/records/record-archival';
import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import {
  MATERIAL_CONTENT_TYPE,
  type Course,
  type CourseInput,
  type CourseUpdate,
} from '@plant-safety/domain/training/course-schema';
import * as transitions from '@plant-safety/domain/training/course-transitions';
import { assertCourseUnarchived } from '@plant-safety/domain/training/quiz-rules';
import { canEditCourses } from '@plant-safety/domain/training/training-permissions';
import { isTrainingDue } from '@plant-safety/domain/training/training-status';
import type { RequestContext } from '../../database/transaction-context';
import { getFile } from '../files/file-repository';
import { assertActiveUsers } from '../users/user-service';
import {
  getCourse,
  getCourseForUpdate,
  insertCourseRow,
  replaceCourseAssignees,
  replaceCourseQuestions,
  updateCourseRow,
} from './course-repository';
import { notifyAboutCourse } from './training-notifications';
import { listTrainingAssignments } from './training-progress-service';

function assertCanEditCourses({ actor }: RequestContext): void {
  assertAllowed(canEditCourses(actor), actor, 'edit courses');
}

async function assertPdfFile({ transaction }: RequestContext, materialUrl: string): Promise<void> {
  const { contentType } = await getFile(transaction, getFileId(materialUrl));
  if (contentType === MATERIAL_CONTENT_TYPE) return;
  throw new ValidationError('material_not_pdf', `materialUrl has content type ${contentType}`, 'materialUrl');
}

async function saveAssignees(context: RequestContext, course: Course, previousAssigneeIds: string[]): Promise<void> {
  const addedIds = course.assigneeIds.filter((id) => !previousAssigneeIds.includes(id));
  await assertActiveUsers(context.transaction, addedIds, 'assigneeIds');
  await replaceCourseAssignees(context.transaction, course.id, course.assigneeIds);
  await notifyAboutCourse(context, course, 'assigned', addedIds);
}

export async function createCourse(context: RequestContext, input: CourseInput): Promise<Course> {
  const { transaction } = context;
  assertCanEditCourses(context);
  if (input.materialUrl) await assertPdfFile(context, input.materialUrl);
  const course = transitions.createCourse(input, context);
  await insertCourseRow(transaction, course);
  await replaceCourseQuestions(transaction, course.id, input.questions);
  await saveAssignees(context, course, []);
  return getCourse(transaction, course.id);
}

export async function updateCourse(context: RequestContext, courseId: string, input: CourseUpdate): Promise<Course> {
  const { transaction } = context;
  assertCanEditCourses(context);
  const previousCourse = await getCourseForUpdate(transaction, courseId);
  const course = transitions.reviseCourse(previousCourse, input);
  if (input.materialUrl) await assertPdfFile(context, input.materialUrl);

  await updateCourseRow(transaction, course);
  if (input.questions) await replaceCourseQuestions(transaction, courseId, input.questions);
  if (input.assigneeIds) await saveAssignees(context, course, previousCourse.assigneeIds);
  return getCourse(transaction, courseId);
}

export async function archiveCourse(context: RequestContext, courseId: string): Promise<Course> {
  assertCanEditCourses(context);
  const previousCourse = await getCourseForUpdate(context.transaction, courseId);
  const course = archiveRecord(previousCourse, context.now);
  await updateCourseRow(context.transaction, course);
  return course;
}

/** Notifies the assignees for whom the course is due. */
export async function remindAssignees(context: RequestContext, courseId: string): Promise<Course> {
  assertCanEditCourses(context);
  const course = { ...(await getCourseForUpdate(context.transaction, courseId)), remindedAt: context.now };
  assertCourseUnarchived(course);
  const assignments = await listTrainingAssignments(context, { courseId });
  const recipientIds = assignments.filter(isTrainingDue).map(({ userId }) => userId);
  await updateCourseRow(context.transaction, course);
  await notifyAboutCourse(context, course, 'reminder', recipientIds);
  return course;
}
