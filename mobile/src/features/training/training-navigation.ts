import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import { router } from 'expo-router';

export function getCoursePath(courseId: string, screenName: 'edit' | 'material' | 'quiz'): string {
  return `${getRecordPath('course', courseId)}/${screenName}`;
}

export function openCourseProgress(courseId: string): void {
  router.push(`/training-progress/courses/${courseId}`);
}

export function openLearnerProgress(userId: string): void {
  router.push(`/training-progress/users/${userId}`);
}

export function openMyTrainingRecord(): void {
  router.push('/training-records');
}
