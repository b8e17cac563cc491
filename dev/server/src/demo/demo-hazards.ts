import type { Hazard, HazardAssignment, HazardGrade, HazardState } from '@plant-safety/domain/hazards/hazard-schema';
import type { Part, WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import type { SampleScene } from '@plant-safety/preview/src/sample-photos';
import type { DemoAccountName } from './demo-accounts';
import type { DemoPlant } from './demo-plant';
import type { DemoTimeline, Scenario } from './demo-timeline';
import { runRepairScenario } from './demo-work-orders';

interface DemoHazard {
  ageHours: number;
  tag: string;
  title: string;
  description?: string;
  grade?: HazardGrade;
  /** Defaults to `closed`. */
  state?: HazardState;
  assignee?: DemoAccountName;
  assignment?: Partial<HazardAssignment>;
  /** Its verification finishes the fix. */
  workOrder?: { title: string; labourHours: number; parts: Part[] };
  fixNote?: string;
  subject?: SampleScene['subject'];
}

const HAZARDS: DemoHazard[] = [
  { ageHours: 690, tag: 'P-202', title: 'Coupling guard is loose', fixNote: 'Guard refitted with new bolts' },
  { ageHours: 610, tag: 'E-401', title: 'Insulation missing on steam line', fixNote: 'Insulation replaced' },
  { ageHours: 590, tag: 'P-201A', title: 'Oil on the floor beside the pump', fixNote: 'Drain plug resealed' },
  {
    ageHours: 470,
    tag: 'GD-201',
    title: 'Gas detector fails its bump test',
    grade: 'major',
    assignment: {
      interimControl: 'Portable detector at the pumps, read every hour',
      clause: '5.4.2',
      rectificationMeasures: 'Replace the sensor, calibrate it and test the alarm in the control room',
      rectificationFunds: '¥4,800 from the safety budget',
      emergencyPlan: 'On a portable alarm, stop the pumps and clear the pump house',
    },
    fixNote: 'Sensor replaced and calibrated',
  },
  { ageHours: 400, tag: 'FS-301', title: 'Pallets block the foam station', fixNote: 'Cleared, floor marked' },
  { ageHours: 350, tag: 'WB-601', title: 'Puddle on the weighbridge', state: 'rejected' },
  { ageHours: 300, tag: 'P-201A', title: 'Bearing housing runs hot', fixNote: 'Regreased and realigned' },
  { ageHours: 210, tag: 'EG-601', title: 'Earthing clamp cable is frayed', fixNote: 'New cable, continuity tested' },
  {
    ageHours: 130,
    tag: 'V-401',
    title: 'Pressure gauge glass is cracked',
    fixNote: 'Gauge replaced',
    subject: 'gauge',
  },
  {
    ageHours: 46,
    tag: 'C-401',
    title: 'Handrail corroded at level 2',
    state: 'assigned',
    assignee: 'worker',
    subject: 'handrail',
  },
  { ageHours: 40, tag: 'EW-601', title: 'Eyewash station frozen', state: 'fixing', assignee: 'worker' },
  {
    ageHours: 30,
    tag: 'P-201A',
    title: 'Methanol drip at pump seal',
    description: 'About one drop every five seconds while the pump runs.',
    state: 'awaiting_verify',
    fixNote: 'New seal, dry after 30 min',
    workOrder: { title: 'Replace seal', labourHours: 2, parts: [{ name: 'Mechanical seal', qty: 1 }] },
    subject: 'pump',
  },
  {
    ageHours: 20.5,
    tag: 'T-302',
    title: 'High-level interlock bypassed',
    description: 'The bypass key is in and there is no bypass record in the control room.',
    grade: 'major',
    state: 'reported',
    subject: 'gauge',
  },
];

async function runHazardScenario(plant: DemoPlant, timeline: DemoTimeline, demoHazard: DemoHazard): Promise<void> {
  const { users, getLocation, uploadPhoto } = plant;
  const { ageHours, tag, title, description, grade = 'general', state, workOrder, fixNote, subject } = demoHazard;
  const assignee = users[demoHazard.assignee ?? 'technician'];
  const reporter = assignee === users.worker ? users.operator : users.worker;
  const uploadPhotos = async (isDefective: boolean): Promise<string[]> =>
    subject ? [await uploadPhoto({ subject, isDefective })] : [];

  await timeline.waitUntilHoursAgo(ageHours);
  const hazard = await reporter.post<Hazard>('/hazards', {
    ...getLocation(tag),
    title,
    description,
    grade,
    photoUrls: await uploadPhotos(true),
  });
  const path = `/hazards/${hazard.id}`;
  if (state === 'reported') return;

  await timeline.waitUntilHoursAgo(ageHours - 0.6);
  if (state === 'rejected') return users.supervisor.post(`${path}/reject`, { note: 'Rainwater, not a hazard' });
  await users.supervisor.post(`${path}/assign`, {
    assigneeId: assignee.id,
    dueAt: timeline.getRelativeTime(72 - ageHours),
    ...demoHazard.assignment,
  });
  if (state === 'assigned') return;

  await timeline.waitUntilHoursAgo(ageHours - 26.3);
  await assignee.post(`${path}/start`);
  if (state === 'fixing') return;

  if (workOrder) {
    const input = { ...getLocation(tag), hazardId: hazard.id, title: workOrder.title, priority: 'normal' };
    const { id } = await assignee.post<WorkOrder>('/work-orders', input);
    await runRepairScenario(plant, timeline, id, {
      ...workOrder,
      ageHours: ageHours - 26.3,
      tag,
      note: fixNote,
      subject,
    });
  } else {
    await timeline.waitUntilHoursAgo(ageHours - 28.9);
    await assignee.post(`${path}/complete`, { note: fixNote, photoUrls: await uploadPhotos(false) });
  }
  if (state === 'awaiting_verify') return;

  await timeline.waitUntilHoursAgo(ageHours - 48.2);
  await users.supervisor.post(`${path}/verify`, { accepted: true });
}

export function listHazardScenarios(plant: DemoPlant, timeline: DemoTimeline): Scenario[] {
  return HAZARDS.map((hazard) => () => runHazardScenario(plant, timeline, hazard));
}
