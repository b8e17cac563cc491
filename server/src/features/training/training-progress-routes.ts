import {
  courseProgressSchema,
  learnerProgressSchema,
  trainingCompletionFilterSchema,
  trainingCompletionSchema,
} from '@plant-safety/domain/training/training-progress';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getCourseProgress, getLearnerProgress, getTrainingCompletion } from './training-progress-service';

export function registerTrainingProgressRoutes(app: HttpApp): void {
  app.get(
    '/training-progress',
    { schema: { querystring: trainingCompletionFilterSchema, response: { 200: trainingCompletionSchema } } },
    (request) => request.runRead((context) => getTrainingCompletion(context, request.query.areaId)),
  );

  app.get(
    '/training-progress/courses/:id',
    { schema: { params, response: { 200: courseProgressSchema } } },
    (request) => request.runRead((context) => getCourseProgress(context, request.params.id)),
  );

  app.get('/training-progress/users/:id', { schema: { params, response: { 200: learnerProgressSchema } } }, (request) =>
    request.runRead((context) => getLearnerProgress(context, request.params.id)),
  );
}
