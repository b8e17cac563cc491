import type {
  MaintenancePlan,
  MaintenancePlanInput,
} from '@plant-safety/domain/maintenance-plans/maintenance-plan-schema';
import type { Page } from '@plant-safety/domain/records/list-schemas';
import { addDays, toLocalDate } from '@plant-safety/domain/time/plant-time';
import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import { DEMO_TIME_ZONE, type DemoPlant } from './demo-plant';
import type { DemoTimeline, Scenario } from './demo-timeline';
import { runRepairScenario } from './demo-work-orders';

interface DemoPlan extends Pick<MaintenancePlanInput, 'kind' | 'title' | 'description' | 'intervalDays'> {
  tag: string;
  /** The first due date, relative to the end of the history. Orders that were due before the end are verified. */
  firstDueInDays: number;
}

const PLANS: DemoPlan[] = [
  {
    tag: 'R-101',
    kind: 'statutory',
    title: 'Pressure vessel inspection',
    description: 'Book the inspection body. Empty, clean and blind the reactor before they arrive.',
    intervalDays: 1095,
    firstDueInDays: 61,
  },
  { tag: 'PSV-101', kind: 'statutory', title: 'Safety valve calibration', intervalDays: 365, firstDueInDays: 18 },
  { tag: 'B-501', kind: 'statutory', title: 'Boiler external inspection', intervalDays: 365, firstDueInDays: 140 },
  {
    tag: 'P-201A',
    title: 'Grease motor bearings',
    description: 'Two strokes at each nipple. Record the bearing temperature after 30 minutes.',
    intervalDays: 30,
    firstDueInDays: -12,
  },
  { tag: 'G-501', title: 'Generator load test', intervalDays: 14, firstDueInDays: -24 },
  { tag: 'GD-201', title: 'Calibrate gas detector', intervalDays: 90, firstDueInDays: 71 },
];

async function runPlanScenario(plant: DemoPlant, timeline: DemoTimeline, demoPlan: DemoPlan): Promise<void> {
  const { tag, firstDueInDays, ...fields } = demoPlan;
  const { supervisor } = plant.users;
  const plan = await supervisor.post<MaintenancePlan>('/maintenance-plans', {
    ...fields,
    equipmentId: plant.getLocation(tag).equipmentId,
    nextDueOn: addDays(toLocalDate(timeline.endAt, DEMO_TIME_ZONE), firstDueInDays),
  });

  for (let dueInDays = firstDueInDays; dueInDays < 0; dueInDays += plan.intervalDays) {
    const ageHours = -dueInDays * 24 + 24;
    await timeline.waitUntilHoursAgo(ageHours);
    const { items } = await supervisor.get<Page<WorkOrder>>(`/work-orders?maintenancePlanId=${plan.id}&state=open`);
    const [workOrder] = items;
    if (!workOrder) throw new Error(`maintenance plan "${plan.title}" has no open order`);
    await runRepairScenario(plant, timeline, workOrder.id, { ageHours, tag, labourHours: 1 });
  }
}

export function listMaintenancePlanScenarios(plant: DemoPlant, timeline: DemoTimeline): Scenario[] {
  return PLANS.map((plan) => () => runPlanScenario(plant, timeline, plan));
}
