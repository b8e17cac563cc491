import { addDays, toLocalDate } from '@plant-safety/domain/time/plant-time';
import { RENEWAL_DAY_COUNT } from '@plant-safety/domain/training/training-status';
import type { PlantContext } from '../../database/transaction-context';
import { getPlant } from '../plants/plant-repository';
import { getCourse } from './course-repository';
import { notifyAboutCourse } from './training-notifications';
import { deletePendingRenewals } from './training-record-repository';

export async function notifyDueRenewals(context: PlantContext): Promise<void> {
  const { transaction, plantId, now } = context;
  const { timeZone } = await getPlant(transaction, plantId);
  const renewals = await deletePendingRenewals(transaction, addDays(toLocalDate(now, timeZone), RENEWAL_DAY_COUNT));
  for (const courseId of new Set(renewals.map((renewal) => renewal.courseId))) {
    const course = await getCourse(transaction, courseId);
    if (course.archivedAt !== null) continue;
    const recipientIds = renewals
      .filter((renewal) => renewal.courseId === courseId && course.assigneeIds.includes(renewal.userId))
      .map(({ userId }) => userId);
    await notifyAboutCourse(context, course, 'renewal', recipientIds);
  }
}
