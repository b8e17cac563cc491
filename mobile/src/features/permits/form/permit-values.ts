import type { Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import { formatDecimal, parseDecimal } from '@plant-safety/domain/numbers/decimal-text';
import {
  listEligibleApprovers,
  suggestApproverIds,
  type PlantDirectory,
} from '@plant-safety/domain/permits/permit-approvers';
import { deriveGrade, type GradeInput, type Grading } from '@plant-safety/domain/permits/permit-grade';
import { listGroupPermits, type PermitGroup } from '@plant-safety/domain/permits/permit-group';
import type { CheckedMeasure } from '@plant-safety/domain/permits/permit-inputs';
import { getMeasureName, listAdditionalMeasures } from '@plant-safety/domain/permits/permit-measures';
import type { Permit, PermitType } from '@plant-safety/domain/permits/permit-schema';
import { isMeasureComplete } from '@plant-safety/domain/permits/permit-status';
import { addDuration, getDurationMs, HOUR_MS, MINUTE_MS, type Instant } from '@plant-safety/domain/time/instant';
import type { User } from '@plant-safety/domain/users/user-schema';
import { getDefaultGasTestValues, type GasTestValues } from '../gas-tests/gas-test-values';

type CopiedFieldName =
  | 'description'
  | 'location'
  | 'equipmentId'
  | 'workOrderId'
  | 'startAt'
  | 'endAt'
  | 'hotWorkZone'
  | 'heightHazardFactors'
  | 'workers'
  | 'attendantId';

export interface PermitValues extends Pick<Permit, CopiedFieldName> {
  type: PermitType | null;
  insideVessel: boolean;
  heightMeters: string;
  loadTonnes: string;
  areaId: string | null;
  /** Null until the user changes the suggestion. */
  approverIds: string[] | null;
  additionalMeasures: string[];
  checkedMeasures: CheckedMeasure[];
  gasTest: GasTestValues;
}

const DEFAULT_WINDOW_MS = 4 * HOUR_MS;

/** Starts at the current minute. */
function createWindow(now: Instant, durationMs: number): Pick<Permit, 'startAt' | 'endAt'> {
  const startAt = addDuration(now, -(Date.parse(now) % MINUTE_MS));
  return { startAt, endAt: addDuration(startAt, durationMs) };
}

export function getDefaultLocation(equipment: Equipment | undefined): string {
  return equipment ? `${equipment.tag} ${equipment.name}` : '';
}

export function getNewPermitValues(requester: User, now: Instant): PermitValues {
  return {
    type: null,
    insideVessel: false,
    hotWorkZone: null,
    heightMeters: '',
    heightHazardFactors: [],
    loadTonnes: '',
    description: '',
    location: '',
    areaId: null,
    equipmentId: null,
    workOrderId: null,
    ...createWindow(now, DEFAULT_WINDOW_MS),
    workers: [{ name: requester.name, userId: requester.id, certificateExpiresOn: null }],
    attendantId: null,
    approverIds: null,
    additionalMeasures: [],
    checkedMeasures: [],
    gasTest: getDefaultGasTestValues([]),
  };
}

export function getDraftValues(group: PermitGroup): PermitValues {
  const { permit } = group;
  const permits = listGroupPermits(group);
  return {
    type: permit.type,
    insideVessel: permit.type === 'hot_work' && permit.linkedPermitId !== null,
    hotWorkZone: permit.hotWorkZone,
    heightMeters: permit.heightMeters === null ? '' : formatDecimal(permit.heightMeters),
    heightHazardFactors: permit.heightHazardFactors,
    loadTonnes: permit.loadTonnes === null ? '' : formatDecimal(permit.loadTonnes),
    description: permit.description,
    location: permit.location,
    areaId: permit.areaId,
    equipmentId: permit.equipmentId,
    workOrderId: permit.workOrderId,
    startAt: permit.startAt,
    endAt: permit.endAt,
    workers: permit.workers,
    attendantId: permit.attendantId,
    approverIds: permit.approverIds.length > 0 ? permit.approverIds : null,
    additionalMeasures: listAdditionalMeasures(permit),
    checkedMeasures: permits
      .flatMap(({ measures }) => measures.filter(isMeasureComplete))
      .map((measure) => ({ name: getMeasureName(measure), notApplicableReason: measure.notApplicableReason })),
    gasTest: getDefaultGasTestValues(permits),
  };
}

/** The same work and crew from now on, without checks, tests or approvals. */
export function getCopyValues(permit: Permit, now: Instant): PermitValues {
  return {
    ...getDraftValues({ permit, linkedPermit: null }),
    ...createWindow(now, getDurationMs(permit.startAt, permit.endAt)),
    approverIds: null,
    checkedMeasures: [],
    gasTest: getDefaultGasTestValues([]),
  };
}

/** The types of the permits that the form creates. */
export function listRequestedTypes({ type, insideVessel }: PermitValues): PermitType[] {
  if (type === null) return [];
  return type === 'hot_work' && insideVessel ? [type, 'confined_space'] : [type];
}

/** Null until the type is chosen. */
export function deriveFormGrade(values: PermitValues, { plant }: PlantDirectory): (GradeInput & Grading) | null {
  const { type } = values;
  if (type === null) return null;
  const input = {
    ...values,
    type,
    heightMeters: parseDecimal(values.heightMeters),
    loadTonnes: parseDecimal(values.loadTonnes),
  };
  return { ...input, ...deriveGrade(input, plant) };
}

/** The user's choice without anyone who is no longer eligible, or else the suggestion for the grade and area. */
export function getApproverIds(values: PermitValues, requesterId: string, directory: PlantDirectory): string[] {
  const eligibleIds = listEligibleApprovers(requesterId, directory).map(({ id }) => id);
  if (values.approverIds) return values.approverIds.filter((id) => eligibleIds.includes(id));
  const grading = deriveFormGrade(values, directory);
  return grading && values.areaId ? suggestApproverIds({ ...grading, requesterId }, values.areaId, directory) : [];
}
