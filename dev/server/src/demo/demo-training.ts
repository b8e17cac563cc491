import type { StoredFile } from '@plant-safety/domain/files/file-schema';
import { addDays, toLocalDate } from '@plant-safety/domain/time/plant-time';
import type { Course } from '@plant-safety/domain/training/course-schema';
import type { DemoAccountName } from './demo-accounts';
import { DEMO_TIME_ZONE, type DemoPlant } from './demo-plant';
import type { DemoTimeline, Scenario } from './demo-timeline';
import {
  CONFINED_SPACE_COURSE,
  CONFINED_SPACE_SECTIONS,
  HOT_WORK_COURSE,
  METHANOL_COURSE,
  type DemoCourse,
} from './demo-training-courses';
import { createMaterialPdf } from './demo-training-pdf';

interface CourseHistory {
  course: DemoCourse;
  pdfSections?: Record<string, string[]>;
  /** Days from the end of the history to the due date. */
  remainingDayCount: number;
  /** Oldest first. */
  attempts: { learner: DemoAccountName; hoursAgo: number; mistakeCount: number }[];
}

const LEARNERS: DemoAccountName[] = ['worker', 'operator', 'technician', 'supervisor', 'nightSupervisor'];

const COURSE_HISTORIES: CourseHistory[] = [
  {
    course: METHANOL_COURSE,
    remainingDayCount: -14,
    attempts: [
      { learner: 'supervisor', hoursAgo: 670, mistakeCount: 0 },
      { learner: 'worker', hoursAgo: 620, mistakeCount: 1 },
      { learner: 'operator', hoursAgo: 570, mistakeCount: 2 },
      { learner: 'operator', hoursAgo: 548, mistakeCount: 0 },
      { learner: 'technician', hoursAgo: 475, mistakeCount: 0 },
      { learner: 'nightSupervisor', hoursAgo: 420, mistakeCount: 1 },
    ],
  },
  {
    course: CONFINED_SPACE_COURSE,
    pdfSections: CONFINED_SPACE_SECTIONS,
    remainingDayCount: -3,
    attempts: [
      { learner: 'technician', hoursAgo: 380, mistakeCount: 0 },
      { learner: 'supervisor', hoursAgo: 310, mistakeCount: 0 },
      { learner: 'nightSupervisor', hoursAgo: 252, mistakeCount: 0 },
      { learner: 'worker', hoursAgo: 188, mistakeCount: 1 },
      { learner: 'worker', hoursAgo: 163, mistakeCount: 0 },
      { learner: 'operator', hoursAgo: 115, mistakeCount: 1 },
    ],
  },
  {
    course: HOT_WORK_COURSE,
    remainingDayCount: 6,
    attempts: [
      { learner: 'technician', hoursAgo: 140, mistakeCount: 0 },
      { learner: 'supervisor', hoursAgo: 70, mistakeCount: 0 },
      { learner: 'operator', hoursAgo: 20, mistakeCount: 1 },
    ],
  },
];

async function uploadMaterial({ users }: DemoPlant, { course, pdfSections }: CourseHistory): Promise<Partial<Course>> {
  if (!pdfSections) return {};
  const { body } = await users.ehs.sendFile<StoredFile>('/files', await createMaterialPdf(course.title, pdfSections));
  return { materialUrl: body.url, materialName: `${course.title}.pdf` };
}

async function runCourseHistory(plant: DemoPlant, timeline: DemoTimeline, history: CourseHistory): Promise<void> {
  const { users } = plant;
  const { id } = await users.ehs.post<Course>('/courses', {
    ...history.course,
    ...(await uploadMaterial(plant, history)),
    assigneeIds: LEARNERS.map((learner) => users[learner].id),
    dueOn: addDays(toLocalDate(timeline.endAt, DEMO_TIME_ZONE), history.remainingDayCount),
  });
  for (const { learner, hoursAgo, mistakeCount } of history.attempts) {
    await timeline.waitUntilHoursAgo(hoursAgo);
    const answers = history.course.questions.map(({ options, answer }, index) =>
      index < mistakeCount ? (answer + 1) % options.length : answer,
    );
    await users[learner].post(`/courses/${id}/attempts`, { answers });
  }
}

export function listTrainingScenarios(plant: DemoPlant, timeline: DemoTimeline): Scenario[] {
  return COURSE_HISTORIES.map((history) => () => runCourseHistory(plant, timeline, history));
}
