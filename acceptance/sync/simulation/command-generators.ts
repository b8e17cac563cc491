import { randomUUID } from 'node:crypto';
import { hazardCommands } from '@plant-safety/mobile/src/features/hazards/hazard-commands';
import { roundCommands } from '@plant-safety/mobile/src/features/rounds/round-commands';
import { workOrderCommands } from '@plant-safety/mobile/src/features/work-orders/work-order-commands';

// A generator returns a command that the phone's records permit, or undefined. `rejectionCodes` lists the errors
// that another user's action or a wrong clock can cause. `marker` is a unique text that identifies duplicate rows.

function pickOwnRecord({ phone, random }, recordType, state) {
  const records = phone.listRecords(recordType);
  return random.pickItem(records.filter((record) => record.assigneeId === phone.user.id && record.state === state));
}

function capturePhotos({ phone, random }) {
  return random.getBoolean(0.2) ? [phone.capturePhoto()] : [];
}

function generateHazardReport(context) {
  const { phone, random, marker } = context;
  const isValid = random.getBoolean(0.95);
  const areaId = isValid ? phone.listRecords('area')[0].id : randomUUID();
  return {
    definition: hazardCommands.report,
    recordId: randomUUID(),
    input: { areaId, title: marker, grade: 'general', photoUrls: capturePhotos(context) },
    rejectionCodes: isValid ? [] : ['unknown_reference'],
  };
}

function generateHazardFix(context) {
  const hazard = pickOwnRecord(context, 'hazard', 'fixing') ?? pickOwnRecord(context, 'hazard', 'assigned');
  if (!hazard) return undefined;
  const command = { recordId: hazard.id, rejectionCodes: ['invalid_state', 'forbidden'] };
  if (hazard.state === 'assigned') return { ...command, definition: hazardCommands.startFix, input: {} };
  return {
    ...command,
    definition: hazardCommands.completeFix,
    input: { note: context.marker, photoUrls: capturePhotos(context) },
  };
}

function generateRoundResult(context) {
  const { phone, random, marker } = context;
  const now = phone.session.clock.getTime();
  const round = random.pickItem(
    phone.listRecords('round').filter(({ opensAt, dueAt }) => opensAt <= now && now < dueAt),
  );
  if (!round) return undefined;
  const [checkpoint] = phone.listRecords('route').find(({ id }) => id === round.routeId).checkpoints;
  const value = random.pickItem([70, 80, 90, 120]);
  return {
    definition: roundCommands.recordResult,
    recordId: round.id,
    input: { checkpointId: checkpoint.id, value, scanned: true, note: marker, photoUrls: capturePhotos(context) },
    rejectionCodes: ['round_not_open'],
  };
}

function generateWorkOrderProgress(context) {
  const { random, marker } = context;
  const workOrder =
    pickOwnRecord(context, 'work_order', 'in_progress') ?? pickOwnRecord(context, 'work_order', 'assigned');
  if (!workOrder) return undefined;
  const command = { recordId: workOrder.id, rejectionCodes: [] };
  if (workOrder.state === 'assigned') return { ...command, definition: workOrderCommands.start, input: {} };
  if (random.getBoolean(0.1)) return { ...command, definition: workOrderCommands.complete, input: { note: marker } };
  return { ...command, definition: workOrderCommands.logEntry, input: { parts: [{ name: marker, qty: 1 }] } };
}

export const COMMAND_GENERATORS = [
  generateHazardReport,
  generateHazardFix,
  generateRoundResult,
  generateWorkOrderProgress,
];
