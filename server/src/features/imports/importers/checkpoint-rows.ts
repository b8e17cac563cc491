import { randomUUID } from 'node:crypto';
import { nameSchema } from '@plant-safety/domain/records/field-schemas';
import { hasOrderedLimits, limitFields, type Limits } from '@plant-safety/domain/rounds/reading-limits';
import { checkpointInputSchema, type Checkpoint } from '@plant-safety/domain/routes/route-schema';
import { createCheckpoint } from '@plant-safety/domain/routes/route-transitions';
import { createNameIndex } from '../matching/name-index';
import type { ReferenceResolver } from '../matching/reference-resolver';
import { parseNumber } from '../tables/cell-parsers';
import type { ImportRow } from '../tables/import-row';
import { parseCheckpointKind, type RouteColumn } from './route-columns';

const LIMIT_COLUMNS = ['unit', 'min', 'max'] as const;

type RouteRow = ImportRow<RouteColumn>;

export interface CheckpointResolvers {
  equipment: ReferenceResolver;
  riskPoints: ReferenceResolver;
}

/** Pairs rows with stored checkpoints of the same name: first by equipment, then where either has no equipment. */
function matchCheckpoints(
  rows: RouteRow[],
  storedCheckpoints: Checkpoint[],
  equipment: ReferenceResolver,
): Map<RouteRow, Checkpoint> {
  const findCheckpoints = createNameIndex(storedCheckpoints, ({ name }) => name);
  const unmatchedCheckpoints = new Set(storedCheckpoints);
  const matches = new Map<RouteRow, Checkpoint>();
  const hasSameEquipment = (row: RouteRow, { equipmentId }: Checkpoint): boolean =>
    (equipment.readId(row.clone(), 'equipment', equipmentId) ?? null) === equipmentId;
  const lacksEquipment = (row: RouteRow, { equipmentId }: Checkpoint): boolean =>
    equipmentId === null || row.readText('equipment') === undefined;

  for (const isMatch of [hasSameEquipment, lacksEquipment]) {
    for (const row of rows.filter((candidate) => !matches.has(candidate))) {
      const candidates = findCheckpoints(row.readText('checkpoint') ?? '');
      const checkpoint = candidates.find((candidate) => unmatchedCheckpoints.has(candidate) && isMatch(row, candidate));
      if (!checkpoint) continue;
      unmatchedCheckpoints.delete(checkpoint);
      matches.set(row, checkpoint);
    }
  }
  return matches;
}

/** A field is null where the row does not state it. */
function readLimits(row: RouteRow): Limits {
  const limits = {
    unit: row.readText('unit') ?? null,
    min: row.readValue('min', parseNumber, 'invalid_number') ?? null,
    max: row.readValue('max', parseNumber, 'invalid_number') ?? null,
  };
  for (const column of LIMIT_COLUMNS) row.validateValue<unknown>(column, limitFields[column], limits[column]);
  return limits;
}

function readMeasurement(row: RouteRow, stored: Checkpoint | undefined): Limits & Pick<Checkpoint, 'kind'> {
  const statedLimits = readLimits(row);
  const statedColumns = LIMIT_COLUMNS.filter((column) => statedLimits[column] !== null);
  const defaultKind = statedColumns.length > 0 ? 'numeric' : (stored?.kind ?? 'boolean');
  const kind = row.readValue('kind', parseCheckpointKind, 'invalid_checkpoint_kind') ?? defaultKind;
  if (stored?.parameterId && kind !== stored.kind) row.addError('kind', 'limit_from_parameter');
  for (const column of statedColumns) {
    if (kind === 'boolean') row.addError(column, 'limit_without_reading');
    if (stored?.parameterId && statedLimits[column] !== stored[column]) row.addError(column, 'limit_from_parameter');
  }
  const limits = {
    unit: statedLimits.unit ?? stored?.unit ?? null,
    min: statedLimits.min ?? stored?.min ?? null,
    max: statedLimits.max ?? stored?.max ?? null,
  };
  if (!hasOrderedLimits(limits)) row.addError('max', 'max_below_min', { value: String(limits.max) });
  return { kind, ...limits };
}

function readCheckpoint(
  row: RouteRow,
  stored: Checkpoint | undefined,
  resolvers: CheckpointResolvers,
): Checkpoint | undefined {
  const name = row.readRequiredText('checkpoint', nameSchema);
  const fields = {
    ...readMeasurement(row, stored),
    id: stored?.id ?? randomUUID(),
    equipmentId: resolvers.equipment.readId(row, 'equipment', stored?.equipmentId) ?? stored?.equipmentId,
    riskPointId: resolvers.riskPoints.readId(row, 'riskPoint', stored?.riskPointId) ?? stored?.riskPointId,
    qrCode: row.validateValue('qrCode', checkpointInputSchema.shape.qrCode, row.readText('qrCode')) ?? stored?.qrCode,
    parameterId: stored?.parameterId,
  };
  if (!name) return undefined;
  return createCheckpoint({ ...fields, name }, resolvers.equipment.findName(fields.equipmentId));
}

/** A row that matches a stored checkpoint keeps its id, and with it its readings, QR code and parameter link. */
export function readCheckpoints(
  rows: RouteRow[],
  storedCheckpoints: Checkpoint[],
  resolvers: CheckpointResolvers,
): Checkpoint[] {
  const matches = matchCheckpoints(rows, storedCheckpoints, resolvers.equipment);
  return rows.flatMap((row) => readCheckpoint(row, matches.get(row), resolvers) ?? []);
}
