import { buildCertificateInput } from '../../features/certificates/certificate-fixtures';
import { buildCardInput, createProcessCard } from '../../features/process-cards/process-card-fixtures';
import { buildRiskPointInput } from '../../features/risk-points/risk-point-fixtures';
import { buildRouteInput } from '../../features/rounds/round-fixtures';
import { createArea, createEquipment, generateName } from '../security-fixtures';
import {
  ADMINS,
  allowInOwnPlant,
  EDITORS,
  listConfigurationCases,
  listReadCases,
  MANAGERS,
  MEMBERS,
  targetRecord,
  type RouteCase,
} from './route-case';

const NEW_NAME = { name: 'Renamed' };

function buildEquipmentInput(plant) {
  return { areaId: plant.area.id, tag: generateName('P'), name: 'Feed pump' };
}

async function buildPlanInput(plant) {
  const { id: equipmentId } = await createEquipment(plant);
  return { equipmentId, title: 'Grease bearings', intervalDays: 30, nextDueOn: '2027-01-15' };
}

export const CONFIGURATION_CASES: RouteCase[] = [
  ...listReadCases('/areas', createArea),
  {
    route: 'POST /areas',
    allowed: allowInOwnPlant(ADMINS),
    prepareRequest: () => ({ body: { name: generateName('Unit') } }),
  },
  { route: 'PATCH /areas/:id', allowed: ADMINS, prepareRequest: targetRecord(createArea, { version: 1 }) },
  { route: 'POST /areas/:id/archive', allowed: ADMINS, prepareRequest: targetRecord(createArea) },

  ...listConfigurationCases('/equipment', MANAGERS, buildEquipmentInput, NEW_NAME),
  { route: 'GET /equipment/:id/trends', allowed: MEMBERS, prepareRequest: targetRecord(createEquipment) },
  { route: 'GET /equipment/:id/maintenance-summary', allowed: MEMBERS, prepareRequest: targetRecord(createEquipment) },

  ...listConfigurationCases('/maintenance-plans', MANAGERS, buildPlanInput, { intervalDays: 60 }),
  ...listConfigurationCases('/risk-points', EDITORS, buildRiskPointInput, NEW_NAME),
  ...listConfigurationCases('/routes', EDITORS, buildRouteInput, NEW_NAME),
  ...listConfigurationCases('/certificates', EDITORS, buildCertificateInput, { expiresOn: '2030-01-01' }),

  ...listConfigurationCases('/process-cards', EDITORS, buildCardInput, { ...NEW_NAME, reason: 'New catalyst' }),
  { route: 'GET /process-cards/:id/revisions', allowed: MEMBERS, prepareRequest: targetRecord(createProcessCard) },
  { route: 'GET /process-cards/:id/trends', allowed: MEMBERS, prepareRequest: targetRecord(createProcessCard) },
];
