import { createAssignedHazard } from '../../features/hazards/hazard-fixtures';
import { PDF_BYTES } from '../../features/training/training-fixtures';
import { allowInOwnPlant, ALL_ACTORS, MEMBERS, targetRecord, type RouteCase } from './route-case';

async function uploadFile(plant) {
  return (await plant.worker.sendFile('/files', PDF_BYTES)).body;
}

async function targetNotification(plant) {
  await createAssignedHazard(plant);
  const { items } = await plant.worker.get('/notifications');
  return { params: { id: items[0].id }, participants: { recipient: plant.worker } };
}

export const PLATFORM_CASES: RouteCase[] = [
  { route: 'GET /health', allowed: ALL_ACTORS },
  { route: 'GET /openapi.json', allowed: ALL_ACTORS },
  { route: 'GET /changes', allowed: allowInOwnPlant(MEMBERS) },
  { route: 'GET /events', allowed: allowInOwnPlant(MEMBERS) },

  { route: 'POST /files', allowed: allowInOwnPlant(MEMBERS), prepareRequest: () => ({ file: PDF_BYTES }) },
  { route: 'GET /files/:id', allowed: MEMBERS, prepareRequest: targetRecord(uploadFile) },

  { route: 'GET /notifications', allowed: allowInOwnPlant(MEMBERS) },
  { route: 'GET /notifications/:id', allowed: ['recipient'], deniedStatus: 404, prepareRequest: targetNotification },
  {
    route: 'POST /notifications/:id/read',
    allowed: ['recipient'],
    deniedStatus: 404,
    prepareRequest: targetNotification,
  },
];
