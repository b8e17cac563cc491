import { ConflictError, ValidationError } from '../errors/domain-errors';
import { appendEvent } from '../records/history-event';
import { assertState } from '../records/record-assertions';
import type { User } from '../users/user-schema';
import { requiresGasTest } from './gas-test-status';
import {
  findIneligibleApproverId,
  listSubmissionErrors,
  listUnfilledRoles,
  type PlantDirectory,
} from './permit-approvers';
import { deriveGrade, type GradeInput } from './permit-grade';
import { mapGroupPermits, type PermitGroup } from './permit-group';
import { permitInputSchema, type PermitInput, type PermitSubmission, type PermitUpdate } from './permit-inputs';
import { buildMeasures, listAdditionalMeasures, type MeasureContext } from './permit-measures';
import { assertEffectiveState, assertRequester } from './permit-permissions';
import type { Permit } from './permit-schema';
import { UNSTARTED_STATES } from './permit-status';

export type DraftContext = MeasureContext & PlantDirectory;

type GradeFields = Pick<Permit, 'grade' | 'gradeUpgrade' | 'unfilledRoles'>;
type InputFieldName = Exclude<keyof PermitInput & keyof Permit, 'id' | 'linkedPermitId'>;
type DraftFields = GradeFields & Pick<Permit, InputFieldName>;

function deriveGradeFields(input: GradeInput, context: DraftContext): GradeFields {
  const { grade, gradeUpgrade } = deriveGrade(input, context.plant);
  const unfilledRoles = listUnfilledRoles({ type: input.type, grade, requesterId: context.actor.id }, context);
  return { grade, gradeUpgrade, unfilledRoles };
}

function getActiveUser({ users }: PlantDirectory, userId: string, path: string): User {
  const user = users.find(({ id, active }) => id === userId && active);
  if (!user) throw new ValidationError('inactive_user', `${path} ${userId} is not an active member`, path);
  return user;
}

function buildDraftFields(input: PermitInput, context: DraftContext): DraftFields {
  const { type, approverIds, attendantId, workers = [] } = input;
  const ineligibleId = findIneligibleApproverId({ requesterId: context.actor.id, approverIds }, context);
  if (ineligibleId) {
    const message = `approver ${ineligibleId} is the requester, or not an active supervisor, ehs or plant manager`;
    throw new ValidationError('ineligible_approver', message, 'approverIds');
  }
  return {
    type,
    description: input.description,
    location: input.location,
    areaId: input.areaId,
    equipmentId: input.equipmentId ?? null,
    workOrderId: input.workOrderId ?? null,
    startAt: input.startAt,
    endAt: input.endAt,
    hotWorkZone: type === 'hot_work' ? (input.hotWorkZone ?? null) : null,
    heightMeters: type === 'work_at_height' ? (input.heightMeters ?? null) : null,
    heightHazardFactors: type === 'work_at_height' ? [...new Set(input.heightHazardFactors)] : [],
    loadTonnes: type === 'lifting' ? (input.loadTonnes ?? null) : null,
    ...deriveGradeFields(input, context),
    approverIds,
    attendantId: attendantId ? getActiveUser(context, attendantId, 'attendantId').id : null,
    workers: workers.map(({ name, userId = null, certificateExpiresOn = null }) => ({
      name: userId ? getActiveUser(context, userId, 'workers').name : name,
      userId,
      certificateExpiresOn,
    })),
  };
}

export function createDraft(input: PermitInput, number: string, context: DraftContext): Permit {
  return {
    id: input.id ?? context.commandId,
    plantId: context.plant.id,
    number,
    state: 'draft',
    ...buildDraftFields(input, context),
    linkedPermitId: null,
    requesterId: context.actor.id,
    approvals: [],
    measures: buildMeasures(input, [], context),
    gasTests: [],
    gasTestPct: null,
    entries: [],
    needsRelease: false,
    startedAt: null,
    closedOutAt: null,
    closedAt: null,
    expiryWarnedAt: null,
    retestPromptedAt: null,
    createdAt: context.now,
    history: appendEvent([], 'created', context),
  };
}

function assertSharedWindow(permit: Permit, { id, startAt, endAt }: Permit): void {
  if (permit.startAt === startAt && permit.endAt === endAt) return;
  throw new ConflictError(
    'linked_window_differs',
    `linked permit ${id} requires startAt ${startAt} and endAt ${endAt}`,
  );
}

/** Pairs a new draft with an unstarted permit. One is hot work and the other a confined space. */
export function linkPermits(draft: Permit, linkedPermit: Permit, { actor, now }: DraftContext): PermitGroup {
  assertRequester(actor, linkedPermit, 'link');
  assertEffectiveState(linkedPermit, UNSTARTED_STATES, now);
  if (linkedPermit.linkedPermitId !== null) {
    throw new ConflictError('invalid_permit_link', `permit ${linkedPermit.id} is already linked`);
  }
  if (draft.type === linkedPermit.type || !requiresGasTest(draft.type) || !requiresGasTest(linkedPermit.type)) {
    const message = `a pair has the types hot_work and confined_space, not ${draft.type} and ${linkedPermit.type}`;
    throw new ValidationError('invalid_permit_link', message, 'linkedPermitId');
  }
  if (draft.areaId !== linkedPermit.areaId) {
    throw new ValidationError(
      'invalid_permit_link',
      `linked permit ${linkedPermit.id} requires areaId ${linkedPermit.areaId}`,
      'linkedPermitId',
    );
  }
  assertSharedWindow(draft, linkedPermit);
  return {
    permit: { ...draft, linkedPermitId: linkedPermit.id },
    linkedPermit: { ...linkedPermit, linkedPermitId: draft.id },
  };
}

function applyUpdate(permit: Permit, update: PermitUpdate, context: DraftContext): Permit {
  const input = permitInputSchema.parse({ ...permit, additionalMeasures: listAdditionalMeasures(permit), ...update });
  const fields = buildDraftFields(input, context);
  const isRelocated = fields.areaId !== permit.areaId || fields.equipmentId !== permit.equipmentId;
  if (isRelocated && permit.gasTests.length > 0) {
    throw new ConflictError('tested_location_fixed', `gas tests of permit ${permit.id} fix its areaId and equipmentId`);
  }
  // A check applies to the location where it was made.
  return { ...permit, ...fields, measures: buildMeasures(input, isRelocated ? [] : permit.measures, context) };
}

/** A linked draft takes the same update, without the additional measures. */
export function updateDraft(group: PermitGroup, update: PermitUpdate, context: DraftContext): PermitGroup {
  assertRequester(context.actor, group.permit, 'edit');
  assertState(group.permit, ['draft']);
  const permit = applyUpdate(group.permit, update, context);
  const { additionalMeasures, ...sharedUpdate } = update;
  const linkedPermit =
    group.linkedPermit?.state === 'draft' ? applyUpdate(group.linkedPermit, sharedUpdate, context) : group.linkedPermit;
  if (linkedPermit) assertSharedWindow(permit, linkedPermit);
  return { permit, linkedPermit };
}

function submitDraft(draft: Permit, input: PermitSubmission, context: DraftContext): Permit {
  assertRequester(context.actor, draft, 'submit');
  assertState(draft, ['draft']);
  if (context.now >= draft.endAt) throw new ConflictError('window_ended', `endAt ${draft.endAt} is in the past`);
  // The plant's holidays and roles may have changed since the draft was saved.
  const permit = { ...draft, ...deriveGradeFields(draft, context) };
  const errors = listSubmissionErrors(permit, context);
  if (errors[0]) {
    throw new ConflictError(errors[0].code, errors.map(({ path, code }) => `${path}: ${code}`).join('; '), errors);
  }
  return { ...permit, state: 'pending', history: appendEvent(permit.history, 'submitted', context, input) };
}

export function submitPermit(group: PermitGroup, input: PermitSubmission, context: DraftContext): PermitGroup {
  return mapGroupPermits(group, (permit) => {
    const isIncluded = permit === group.permit || (input.includeLinked && permit.state === 'draft');
    return isIncluded ? submitDraft(permit, input, context) : permit;
  });
}
