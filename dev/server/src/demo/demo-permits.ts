import type { GasTestInput } from '@plant-safety/domain/permits/gas-test-schema';
import { requiresGasTest } from '@plant-safety/domain/permits/gas-test-status';
import { listRequiredRoles } from '@plant-safety/domain/permits/permit-grade';
import type { Permit, PermitType } from '@plant-safety/domain/permits/permit-schema';
import type { DemoPlant } from './demo-plant';
import type { DemoTimeline, Scenario } from './demo-timeline';

/** `active` work that is older than its window has expired and needs a close-out. */
type LastStep = 'pending' | 'rejected' | 'approved' | 'active' | 'closed' | 'closed_after_suspension';
type DemoPermit = [
  ageHours: number,
  type: PermitType,
  tag: string,
  description: string,
  location: string,
  lastStep: LastStep,
];

const WINDOW_HOURS = 6;
const CONTRACTOR_NAME = 'Ma Jun';
const GRADE_INPUTS = { hotWorkZone: 'hazardous_area', heightMeters: 12, loadTonnes: 6 };

const PERMITS: DemoPermit[] = [
  [672, 'blinding', 'E-401', 'Blind the reboiler steam line', 'Steam inlet flange', 'closed'],
  [646, 'confined_space', 'V-401', 'Clean the reflux drum', 'Side manway', 'closed'],
  [596, 'lifting', 'A-101', 'Lift the agitator motor', 'Reactor top deck', 'closed'],
  [528, 'hot_work', 'B-501', 'Repair the boiler casing', 'East wall', 'closed'],
  [475, 'work_at_height', 'CT-501', 'Replace cooling tower louvres', 'North face', 'closed'],
  [431, 'road_closure', 'WB-601', 'Resurface the weighbridge ramp', 'Tanker road, gate 2', 'closed'],
  [336, 'hot_work', 'T-302', 'Cut the old tank ladder', 'Outside the bund, west', 'rejected'],
  [308, 'hot_work', 'P-202', 'Weld the pump base plate', 'Drive end', 'closed_after_suspension'],
  [191, 'electrical', 'K-501', 'Power a hired compressor', 'Compressor house door', 'closed'],
  [144, 'confined_space', 'R-102', 'Inspect the reactor lining', 'Top manway', 'closed'],
  [92, 'blinding', 'F-201', 'Isolate the feed strainer', 'Inlet and outlet flanges', 'closed'],
  [21, 'excavation', 'P-501', 'Expose the fire water main', 'Beside hydrant 7', 'active'],
  [3.68, 'hot_work', 'T-303', 'Weld pipe support', 'Pipe rack outside the bund', 'active'],
  [2.68, 'confined_space', 'V-204', 'Inspect V-204', 'Top manway', 'active'],
  [1.18, 'hot_work', 'P-203', 'Weld a bracket beside P-203', 'Discharge side', 'approved'],
  [0.18, 'work_at_height', 'C-401', 'Replace the platform lamp', 'Third platform', 'pending'],
];

function buildGasTest(type: PermitType, flammablePct: number): GasTestInput {
  const readings: GasTestInput = { flammablePct, lelClass: 'at_least_4' };
  if (type === 'hot_work') return readings;
  return {
    ...readings,
    oxygenPct: 20.8,
    toxicReadings: [{ gas: 'acetic_acid', ppm: 2 }],
    samplePoint: 'Vessel bottom',
  };
}

async function runPermitScenario(
  { users, getLocation }: DemoPlant,
  timeline: DemoTimeline,
  [ageHours, type, tag, description, location, lastStep]: DemoPermit,
): Promise<void> {
  const requester = lastStep === 'approved' ? users.worker : users.technician;
  const attendant = users.operator;
  const waitUntilHour = (hour: number): Promise<void> => timeline.waitUntilHoursAgo(ageHours - hour);

  await waitUntilHour(0);
  const draft = await requester.post<Permit>('/permits', {
    ...getLocation(tag),
    ...GRADE_INPUTS,
    type,
    description,
    location,
    startAt: timeline.getRelativeTime(-ageHours),
    endAt: timeline.getRelativeTime(WINDOW_HOURS - ageHours),
    approverIds: [],
    attendantId: attendant.id,
    workers: [{ name: users.technician.name, userId: users.technician.id }, { name: CONTRACTOR_NAME }],
  });
  const path = `/permits/${draft.id}`;
  const approvers = listRequiredRoles(draft).map((role) => users[role === 'plant_manager' ? 'admin' : role]);
  await requester.patch(path, {
    approverIds: approvers.map(({ id }) => id),
    checkedMeasures: draft.measures.map(({ key }) => ({ name: key })),
    submit: true,
  });
  if (lastStep === 'pending') return;

  await waitUntilHour(0.25);
  if (lastStep === 'rejected') return users.ehs.post(`${path}/reject`, { note: 'Unbolt it. No flame near methanol.' });
  for (const approver of approvers) await approver.post(`${path}/approve`);

  await waitUntilHour(0.42);
  if (requiresGasTest(type)) await attendant.post(`${path}/gas-tests`, buildGasTest(type, 0));
  if (lastStep === 'approved') return;
  await requester.post(`${path}/start`, { briefingConfirmed: true });
  if (type === 'confined_space') await attendant.post(`${path}/entries`, { name: CONTRACTOR_NAME, direction: 'in' });
  if (lastStep === 'active') return;

  if (lastStep === 'closed_after_suspension') {
    await waitUntilHour(1);
    await attendant.post(`${path}/gas-tests`, buildGasTest(type, 0.9));
    await waitUntilHour(1.6);
    await attendant.post(`${path}/gas-tests`, buildGasTest(type, 0.1));
    await requester.post(`${path}/resume`, { note: 'Drain resealed and area ventilated' });
  }

  await waitUntilHour(2.3);
  if (type === 'confined_space') await attendant.post(`${path}/entries`, { name: CONTRACTOR_NAME, direction: 'out' });
  await requester.post(`${path}/close`, { note: 'Site cleared' });
}

export function listPermitScenarios(plant: DemoPlant, timeline: DemoTimeline): Scenario[] {
  return PERMITS.map((permit) => () => runPermitScenario(plant, timeline, permit));
}
