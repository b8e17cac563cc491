import { compareInstants } from '@plant-safety/domain/time/instant';
import type { Course } from '@plant-safety/domain/training/course-schema';
import { canAttemptCourse } from '@plant-safety/domain/training/training-permissions';
import type { TrainingRecord } from '@plant-safety/domain/training/training-record-schema';
import {
  compareTrainingStatuses,
  findLastPass,
  getTrainingStatus,
  sumClassHours,
  type TrainingStatus,
} from '@plant-safety/domain/training/training-status';
import { useMemo } from 'react';
import { useCurrentUser, usePlant, useStoredRecords } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';

export interface MyCourse extends TrainingStatus {
  course: Course;
}

/** Newest first. The working set has no other member's records. */
export function useMyTrainingRecords(): TrainingRecord[] {
  const records = useStoredRecords('training_record');
  return useMemo(() => [...records].sort((first, second) => compareInstants(second.at, first.at)), [records]);
}

/** The courses that are assigned to the current user, most urgent first. */
export function useMyCourses(): MyCourse[] {
  const user = useCurrentUser();
  const courses = useStoredRecords('course');
  const records = useStoredRecords('training_record');
  const { today } = useTimeFormatter();
  return useMemo(
    () =>
      courses
        .filter((course) => canAttemptCourse(user, course))
        .map((course) => ({ course, ...getTrainingStatus(course.dueOn, findLastPass(records, course.id), today) }))
        .sort(compareTrainingStatuses),
    [courses, records, today, user],
  );
}

export function useMyClassHours(): number {
  return sumClassHours(useStoredRecords('training_record'), useTimeFormatter().today, usePlant().timeZone);
}
