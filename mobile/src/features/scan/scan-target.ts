import type { RecordReference } from '@plant-safety/domain/records/resource-paths';
import { canRunRound } from '@plant-safety/domain/rounds/round-permissions';
import type { Round } from '@plant-safety/domain/rounds/round-schema';
import { findCheckpointByCode, getLatestResults, listDueRounds } from '@plant-safety/domain/rounds/round-status';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import type { Instant } from '@plant-safety/domain/time/instant';
import type { Actor } from '@plant-safety/domain/users/user-schema';
import { getTable, type RecordTables } from '../../store/record-tables';

interface ScanContext {
  records: RecordTables;
  user: Actor;
  now: Instant;
}

interface DueCheckpoint {
  round: Round;
  checkpoint: Checkpoint;
  hasResult: boolean;
}

/** The checkpoint with this code in a due round that the user can run. One without a result takes precedence. */
export function findDueCheckpoint(code: string, { records, user, now }: ScanContext): DueCheckpoint | undefined {
  const dueCheckpoints = listDueRounds([...getTable(records, 'round').values()], now).flatMap((round) => {
    const route = getTable(records, 'route').get(round.routeId);
    if (!route || !canRunRound(user, round, route)) return [];
    const checkpoint = findCheckpointByCode(round, route.checkpoints, code);
    return checkpoint ? [{ round, checkpoint, hasResult: getLatestResults(round).has(checkpoint.id) }] : [];
  });
  return dueCheckpoints.find(({ hasResult }) => !hasResult) ?? dueCheckpoints[0];
}

/** Archived equipment can share its tag with its replacement. */
function findEquipmentTarget(code: string, records: RecordTables): RecordReference | undefined {
  const matches = [...getTable(records, 'equipment').values()].filter(
    ({ tag }) => tag.toLowerCase() === code.toLowerCase(),
  );
  const equipment = matches.find(({ archivedAt }) => archivedAt === null) ?? matches[0];
  return equipment && { recordType: 'equipment', recordId: equipment.id };
}

function findRoundTarget(code: string, context: ScanContext): RecordReference | undefined {
  const dueCheckpoint = findDueCheckpoint(code, context);
  return dueCheckpoint && { recordType: 'round', recordId: dueCheckpoint.round.id };
}

function findPermitTarget(code: string, records: RecordTables): RecordReference | undefined {
  const permit = [...getTable(records, 'permit').values()].find(({ number }) => number === code);
  return permit && { recordType: 'permit', recordId: permit.id };
}

/** Without a due round, a checkpoint's code leads to its equipment, else to its route. */
function findCheckpointOwner(code: string, records: RecordTables): RecordReference | undefined {
  for (const route of getTable(records, 'route').values()) {
    const checkpoint = route.checkpoints.find(({ qrCode }) => qrCode === code);
    if (!checkpoint || route.archivedAt) continue;
    if (checkpoint.equipmentId) return { recordType: 'equipment', recordId: checkpoint.equipmentId };
    return { recordType: 'route', recordId: route.id };
  }
  return undefined;
}

/** The stored record behind a scanned code. */
export function findScanTarget(code: string, context: ScanContext): RecordReference | undefined {
  const { records } = context;
  return (
    findEquipmentTarget(code, records) ??
    findRoundTarget(code, context) ??
    findPermitTarget(code, records) ??
    findCheckpointOwner(code, records)
  );
}
