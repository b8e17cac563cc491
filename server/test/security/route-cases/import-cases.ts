import { allowInOwnPlant, EDITORS, MANAGERS, type RouteCase } from './route-case';

function listImportCases(kind, importers): RouteCase[] {
  const allowed = allowInOwnPlant(importers);
  const prepareRequest = async (plant) => ({ file: await plant.admin.get(`/imports/${kind}/template?format=csv`) });
  return [
    { route: `GET /imports/${kind}/template`, allowed },
    { route: `POST /imports/${kind}`, allowed, prepareRequest },
  ];
}

export const IMPORT_CASES: RouteCase[] = [
  ...listImportCases('equipment', MANAGERS),
  ...listImportCases('risk-points', EDITORS),
  ...listImportCases('routes', EDITORS),
  ...listImportCases('courses', EDITORS),
];
