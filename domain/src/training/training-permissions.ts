import { hasAnyRole } from '../users/user-roles';
import type { Actor } from '../users/user-schema';
import type { Course } from './course-schema';

export function canEditCourses(actor: Actor): boolean {
  return hasAnyRole(actor, 'ehs', 'admin');
}

export function canReadTrainingProgress(actor: Actor): boolean {
  return hasAnyRole(actor, 'supervisor', 'ehs', 'admin');
}

export function canAttemptCourse(actor: Actor, course: Course): boolean {
  return course.archivedAt === null && course.assigneeIds.includes(actor.id);
}
