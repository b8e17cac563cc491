import {
  dashboardFilterSchema,
  dashboardSchema,
  figureCountsSchema,
  figureFilterSchema,
  figureItemSchema,
  figureListFilterSchema,
} from '@plant-safety/domain/dashboard/dashboard-schema';
import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import type { HttpApp } from '../../http/route-types';
import { getDashboard, getFigureCounts, listFigureItems } from './dashboard-service';

export function registerDashboardRoutes(app: HttpApp): void {
  app.get(
    '/dashboard',
    { schema: { querystring: dashboardFilterSchema, response: { 200: dashboardSchema } } },
    (request) => request.runRead((context) => getDashboard(context, request.query)),
  );

  app.get(
    '/dashboard/counts',
    { schema: { querystring: figureFilterSchema, response: { 200: figureCountsSchema } } },
    (request) => request.runRead((context) => getFigureCounts(context, request.query)),
  );

  app.get(
    '/dashboard/records',
    { schema: { querystring: figureListFilterSchema, response: { 200: createPageSchema(figureItemSchema) } } },
    (request) => request.runRead((context) => listFigureItems(context, request.query)),
  );
}
