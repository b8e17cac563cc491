import type { Handover } from '@plant-safety/domain/handovers/handover-schema';
import { DEFAULT_SHIFT_START_TIMES, getShift } from '@plant-safety/domain/plants/plant-shifts';
import { addDuration, MINUTE_MS } from '@plant-safety/domain/time/instant';
import { DEMO_TIME_ZONE, type DemoPlant } from './demo-plant';
import type { DemoTimeline, Scenario } from './demo-timeline';

interface DemoHandover {
  /** Its equipment determines the area. */
  tag: string;
  /** 1 is the shift that ended last. */
  shiftAge: number;
  note: string;
  awaitsAcceptance?: boolean;
}

const SHIFT_HOURS = 12;

const DEMO_HANDOVERS: DemoHandover[] = [
  {
    tag: 'R-101',
    shiftAge: 4,
    note: 'Batch 0412 discharged and on specification. The next charge is weighed and ready.',
  },
  { tag: 'P-201A', shiftAge: 3, note: 'The bearing on P-201A runs warmer each day. P-201B is lined up as standby.' },
  {
    tag: 'T-302',
    shiftAge: 2,
    note: 'Two methanol tankers unloaded into T-302. The bund was drained after the rain and its valve is closed.',
  },
  {
    tag: 'C-401',
    shiftAge: 1,
    note: 'The reflux drum ran high once. We raised the product draw and the level came back. Keep the draw as it is.',
  },
  {
    tag: 'T-302',
    shiftAge: 1,
    note: 'No transfers into T-302 without someone at the local level gauge. The next methanol tanker is waiting at the gate.',
    awaitsAcceptance: true,
  },
];

async function runHandoverScenario(
  { users, getLocation }: DemoPlant,
  timeline: DemoTimeline,
  { tag, shiftAge, note, awaitsAcceptance }: DemoHandover,
): Promise<void> {
  const calendar = { timeZone: DEMO_TIME_ZONE, shiftStartTimes: DEFAULT_SHIFT_START_TIMES };
  const shift = getShift(calendar, timeline.getRelativeTime(-shiftAge * SHIFT_HOURS));
  const author = shift.kind === 'night' ? users.nightSupervisor : users.supervisor;
  const recipient = shift.kind === 'night' ? users.supervisor : users.nightSupervisor;

  await timeline.waitUntil(addDuration(shift.endAt, -10 * MINUTE_MS));
  const { areaId } = getLocation(tag);
  const handover = await author.post<Handover>('/handovers', { areaId, note, recipientId: recipient.id });
  if (awaitsAcceptance) return;
  await timeline.waitUntil(shift.endAt);
  await recipient.post(`/handovers/${handover.id}/accept`);
}

export function listHandoverScenarios(plant: DemoPlant, timeline: DemoTimeline): Scenario[] {
  return DEMO_HANDOVERS.map((handover) => () => runHandoverScenario(plant, timeline, handover));
}
