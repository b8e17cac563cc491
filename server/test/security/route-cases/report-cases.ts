import { LEDGER_RESOURCES } from '@plant-safety/domain/exports/export-schema';
import { reportHazard } from '../../features/hazards/hazard-fixtures';
import { createPendingPermit } from '../../features/permits/permit-fixtures';
import { allowInOwnPlant, MANAGERS, MEMBERS, targetCollection, targetRecord, type RouteCase } from './route-case';

export const REPORT_CASES: RouteCase[] = [
  { route: 'GET /dashboard', allowed: allowInOwnPlant(MANAGERS) },
  { route: 'GET /dashboard/counts', allowed: allowInOwnPlant(MANAGERS) },
  {
    route: 'GET /dashboard/records',
    allowed: allowInOwnPlant(MANAGERS),
    prepareRequest: targetCollection(reportHazard, { figure: 'reportedHazards' }),
  },

  ...LEDGER_RESOURCES.map((resource) => ({
    route: `GET /exports/${resource}`,
    allowed: allowInOwnPlant(MANAGERS),
    prepareRequest: () => ({ query: { format: 'csv' } }),
  })),
  {
    route: 'GET /exports/permit-forms',
    allowed: MANAGERS,
    async prepareRequest(plant) {
      const { areaId, type } = await createPendingPermit(plant, { type: 'excavation' });
      return { query: { areaId, type } };
    },
  },
  {
    route: 'GET /exports/labels',
    allowed: MANAGERS,
    prepareRequest: (plant) => ({ query: { areaId: plant.area.id } }),
  },
  { route: 'GET /permits/:id/pdf', allowed: MEMBERS, prepareRequest: targetRecord(createPendingPermit) },
  { route: 'GET /hazards/:id/pdf', allowed: MEMBERS, prepareRequest: targetRecord(reportHazard) },
];
