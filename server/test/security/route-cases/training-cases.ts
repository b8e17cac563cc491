import { attemptCourse, buildAnswers, buildCourseInput, createCourse } from '../../features/training/training-fixtures';
import {
  allowInOwnPlant,
  EDITORS,
  listConfigurationCases,
  MANAGERS,
  MEMBERS,
  targetCollection,
  targetRecord,
  type RouteCase,
} from './route-case';

async function createTrainingRecord(plant) {
  return attemptCourse(plant.worker, await createCourse(plant));
}

function targetLearnerRecord(createRecord, body = undefined) {
  return async (plant) => ({
    params: { id: (await createRecord(plant)).id },
    body,
    participants: { learner: plant.worker },
  });
}

export const TRAINING_CASES: RouteCase[] = [
  ...listConfigurationCases('/courses', EDITORS, buildCourseInput, { passMark: 60 }),
  { route: 'POST /courses/:id/remind', allowed: EDITORS, prepareRequest: targetRecord(createCourse) },
  {
    route: 'POST /courses/:id/attempts',
    allowed: ['learner'],
    prepareRequest: targetLearnerRecord(createCourse, { answers: buildAnswers(5) }),
  },
  {
    route: 'GET /training-records',
    allowed: allowInOwnPlant(MEMBERS),
    prepareRequest: targetCollection(createTrainingRecord),
  },
  {
    route: 'GET /training-records/:id',
    allowed: ['learner', ...MANAGERS],
    deniedStatus: 404,
    prepareRequest: targetLearnerRecord(createTrainingRecord),
  },
  {
    route: 'GET /training-progress',
    allowed: allowInOwnPlant(MANAGERS),
    prepareRequest: targetCollection(createCourse),
  },
  { route: 'GET /training-progress/courses/:id', allowed: MANAGERS, prepareRequest: targetRecord(createCourse) },
  {
    route: 'GET /training-progress/users/:id',
    allowed: MANAGERS,
    prepareRequest: targetRecord((plant) => plant.worker),
  },
];
