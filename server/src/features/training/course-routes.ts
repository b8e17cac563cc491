import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import {
  courseFilterSchema,
  courseInputSchema,
  courseSchema,
  courseUpdateSchema,
} from '@plant-safety/domain/training/course-schema';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getCourse, listCourses } from './course-repository';
import { archiveCourse, createCourse, remindAssignees, updateCourse } from './course-service';

export function registerCourseRoutes(app: HttpApp): void {
  const response = { 200: courseSchema };

  app.get(
    '/courses',
    { schema: { querystring: courseFilterSchema, response: { 200: createPageSchema(courseSchema) } } },
    (request) => request.runRead(({ transaction }) => listCourses(transaction, request.query)),
  );

  app.get('/courses/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getCourse(transaction, request.params.id)),
  );

  app.post('/courses', { schema: { body: courseInputSchema, response } }, (request) =>
    request.runWrite(getCourse, (context) => createCourse(context, request.body)),
  );

  app.patch('/courses/:id', { schema: { params, body: courseUpdateSchema, response } }, (request) =>
    request.runWrite(getCourse, (context) => updateCourse(context, request.params.id, request.body)),
  );

  app.post('/courses/:id/archive', { schema: { params, response } }, (request) =>
    request.runWrite(getCourse, (context) => archiveCourse(context, request.params.id)),
  );

  app.post('/courses/:id/remind', { schema: { params, response } }, (request) =>
    request.runWrite(getCourse, (context) => remindAssignees(context, request.params.id)),
  );
}
