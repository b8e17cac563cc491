import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import type { Course } from '@plant-safety/domain/training/course-schema';
import type { Mistake, TrainingRecord } from '@plant-safety/domain/training/training-record-schema';
import type { Generated } from 'kysely';

interface CourseReference {
  plantId: Generated<string>;
  courseId: string;
}

export interface TrainingTables {
  courses: Omit<Course, 'questions' | 'assigneeIds'>;
  courseAssignees: CourseReference & { userId: string };
  courseQuestions: CourseReference & { questionIndex: number; text: string; options: string[] };
  courseAnswers: CourseReference & { questionIndex: number; answer: number };
  trainingRecords: Omit<TrainingRecord, 'mistakes'>;
  trainingResponses: Mistake & { plantId: string; recordId: string; questionIndex: number };
  pendingRenewals: CourseReference & { userId: string; validUntil: LocalDate | null };
}
