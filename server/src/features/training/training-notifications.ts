import type { Course } from '@plant-safety/domain/training/course-schema';
import type { PlantContext } from '../../database/transaction-context';
import { notifyUsers } from '../notifications/notification-service';

export function notifyAboutCourse(
  context: PlantContext,
  course: Course,
  event: 'assigned' | 'reminder' | 'renewal',
  recipientIds: string[],
): Promise<void> {
  return notifyUsers(context, recipientIds, {
    recordType: 'course',
    recordId: course.id,
    getText: (t) => ({ title: t(`training.notifications.${event}`), body: course.title }),
  });
}
