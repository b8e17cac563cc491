import type { Feature } from '../feature-types';
import { listWorkingSetCourses } from './course-repository';
import { registerCourseRoutes } from './course-routes';
import { notifyDueRenewals } from './training-jobs';
import { registerTrainingProgressRoutes } from './training-progress-routes';
import { listWorkingSetTrainingRecords } from './training-record-repository';
import { registerTrainingRecordRoutes } from './training-record-routes';

export const trainingFeature: Feature = {
  registerRoutes(app) {
    registerCourseRoutes(app);
    registerTrainingRecordRoutes(app);
    registerTrainingProgressRoutes(app);
  },
  workingSet: { course: listWorkingSetCourses, training_record: listWorkingSetTrainingRecords },
  jobs: [notifyDueRenewals],
};
