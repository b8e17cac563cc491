import type {
  Part,
  WorkOrder,
  WorkOrderPriority,
  WorkOrderState,
} from '@plant-safety/domain/work-orders/work-order-schema';
import type { SampleScene } from '@plant-safety/preview/src/sample-photos';
import { STOPPED_TAGS } from './demo-equipment';
import type { DemoPlant } from './demo-plant';
import type { DemoTimeline, Scenario } from './demo-timeline';

/** The steps after an order's creation. They take 3.5 hours up to verification. */
interface DemoRepair {
  ageHours: number;
  tag: string;
  /** Defaults to `verified`. */
  state?: WorkOrderState;
  labourHours?: number;
  parts?: Part[];
  note?: string;
  subject?: SampleScene['subject'];
}

interface DemoWorkOrder extends DemoRepair {
  title: string;
  description?: string;
  priority?: WorkOrderPriority;
  /** Relative to the end of the history. */
  dueInHours?: number;
}

const WORK_ORDERS: DemoWorkOrder[] = [
  {
    ageHours: 650,
    tag: 'R-101',
    title: 'Replace manway gasket',
    labourHours: 5,
    parts: [{ name: 'PTFE gasket DN500', qty: 1 }],
  },
  {
    ageHours: 530,
    tag: 'P-201A',
    title: 'Change bearing oil',
    labourHours: 1.5,
    parts: [{ name: 'Bearing oil, 1 L', qty: 2 }],
  },
  {
    ageHours: 410,
    tag: 'P-201B',
    title: 'Replace coupling insert',
    labourHours: 2,
    parts: [{ name: 'Coupling insert', qty: 1 }],
  },
  { ageHours: 335, tag: 'WB-601', title: 'Repaint lane markings', priority: 'low', state: 'cancelled' },
  {
    ageHours: 240,
    tag: 'R-101',
    title: 'Replace sight glass lamp',
    labourHours: 1,
    parts: [{ name: 'Ex lamp 24 V', qty: 1 }],
  },
  {
    ageHours: 120,
    tag: 'F-201',
    title: 'Replace torn strainer basket',
    labourHours: 2,
    parts: [
      { name: 'Gasket DN50', qty: 2 },
      { name: 'Strainer basket', qty: 1 },
    ],
  },
  { ageHours: 96, tag: 'CT-501', title: 'Tighten fan belts', state: 'assigned', dueInHours: -17 },
  { ageHours: 50, tag: 'LA-601', title: 'Grease stiff swivel joint', priority: 'low', state: 'open' },
  {
    ageHours: 22,
    tag: 'K-501',
    title: 'Replace outlet pressure gauge',
    description: 'The needle sticks at 0.4 MPa.',
    state: 'done',
    labourHours: 1.5,
    parts: [{ name: 'Pressure gauge', qty: 1 }],
    note: 'The new gauge agrees with the transmitter',
    subject: 'gauge',
  },
  {
    ageHours: 3,
    tag: 'P-101B',
    title: 'Clean cooling strainer',
    description: 'Low flow in the weekly test run.',
    state: 'in_progress',
    labourHours: 1,
    dueInHours: 7,
  },
  {
    ageHours: 1.2,
    tag: 'P-203',
    title: 'Discharge flange is weeping',
    description: 'Wet at the lower bolts. A drip tray is in place.',
    priority: 'urgent',
    state: 'open',
    dueInHours: 24,
    subject: 'pump',
  },
];

export async function runRepairScenario(
  { users: { supervisor, technician }, uploadPhoto }: DemoPlant,
  timeline: DemoTimeline,
  workOrderId: string,
  { ageHours, tag, state, labourHours, parts, note, subject }: DemoRepair,
): Promise<void> {
  const path = `/work-orders/${workOrderId}`;
  if (state === 'open') return;

  await timeline.waitUntilHoursAgo(ageHours - 0.3);
  if (state === 'cancelled') return supervisor.post(`${path}/cancel`, { note: 'Included in the spring road works' });
  await supervisor.post(`${path}/assign`, { assigneeId: technician.id });
  if (state === 'assigned') return;

  await timeline.waitUntilHoursAgo(ageHours - 0.8);
  await technician.post(`${path}/start`);
  await timeline.waitUntilHoursAgo(ageHours - 2.7);
  await technician.post(`${path}/entries`, { labourHours, parts });
  if (state === 'in_progress') return;

  const photoUrls = subject ? [await uploadPhoto({ subject, isDefective: false })] : [];
  await technician.post(`${path}/complete`, { note, photoUrls });
  if (state === 'done') return;

  await timeline.waitUntilHoursAgo(ageHours - 3.5);
  await supervisor.post(`${path}/verify`, { accepted: true, leaveStopped: STOPPED_TAGS.includes(tag) });
}

async function runWorkOrderScenario(plant: DemoPlant, timeline: DemoTimeline, demoOrder: DemoWorkOrder): Promise<void> {
  const { ageHours, tag, title, description, priority = 'normal', dueInHours, subject } = demoOrder;
  await timeline.waitUntilHoursAgo(ageHours);
  const workOrder = await plant.users.operator.post<WorkOrder>('/work-orders', {
    equipmentId: plant.getLocation(tag).equipmentId,
    title,
    description,
    priority,
    dueAt: dueInHours === undefined ? null : timeline.getRelativeTime(dueInHours),
    photoUrls: subject ? [await plant.uploadPhoto({ subject, isDefective: true })] : [],
  });
  await runRepairScenario(plant, timeline, workOrder.id, demoOrder);
}

export function listWorkOrderScenarios(plant: DemoPlant, timeline: DemoTimeline): Scenario[] {
  return WORK_ORDERS.map((workOrder) => () => runWorkOrderScenario(plant, timeline, workOrder));
}
