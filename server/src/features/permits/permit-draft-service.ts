import { randomUUID } from 'node:crypto';
import type { PlantDirectory } from '@plant-safety/domain/permits/permit-approvers';
import * as drafts from '@plant-safety/domain/permits/permit-drafts';
import { listGroupPermits } from '@plant-safety/domain/permits/permit-group';
import type { PermitInput, PermitSubmission, PermitUpdate } from '@plant-safety/domain/permits/permit-inputs';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { getTranslator } from '@plant-safety/locales/translator';
import { allocateRecordNumber } from '../../database/record-counter';
import type { RequestContext } from '../../database/transaction-context';
import { assertNoArchivedReferences } from '../archive-assertions';
import { getPlant } from '../plants/plant-repository';
import { lockForAssignment } from '../users/assignment-lock';
import { listActiveUsers } from '../users/user-repository';
import { updatePermitGroup } from './permit-group-writes';
import { notifyAboutPermit } from './permit-notifications';
import { recordGasTest } from './permit-observation-service';
import { getPermit, getPermitGroupForUpdate } from './permit-repository';
import { insertPermit, savePermit } from './permit-writes';

/** Loads every possible approver, and the active members among `userIds`. */
export async function loadPlantDirectory(
  { transaction, plantId }: RequestContext,
  userIds: (string | null)[],
): Promise<PlantDirectory> {
  const plant = await getPlant(transaction, plantId);
  const ids = [plant.plantManagerId, ...userIds];
  return { plant, users: await listActiveUsers(transaction, { roles: ['supervisor', 'ehs'], ids }) };
}

async function loadDraftContext(
  context: RequestContext,
  sources: Pick<PermitUpdate, 'attendantId' | 'workers'>[],
): Promise<drafts.DraftContext> {
  const t = getTranslator(context.actor.language);
  const userIds = sources.flatMap(({ attendantId = null, workers = [] }) => [
    attendantId,
    ...workers.map(({ userId = null }) => userId),
  ]);
  return {
    ...context,
    ...(await loadPlantDirectory(context, userIds)),
    generateId: randomUUID,
    getMeasureText: (key) => t(`permits.checklist.${key}`),
  };
}

async function createDraft(context: RequestContext, input: PermitInput): Promise<Permit> {
  const { transaction } = context;
  const draftContext = await loadDraftContext(context, [input]);
  const target = input.linkedPermitId ? await getPermitGroupForUpdate(transaction, input.linkedPermitId) : null;
  const draft = drafts.createDraft(input, await allocateRecordNumber(transaction, 'permit'), draftContext);
  const { permit, linkedPermit } = target
    ? drafts.linkPermits(draft, target.permit, draftContext)
    : { permit: draft, linkedPermit: null };
  await insertPermit(transaction, permit);
  if (target && linkedPermit) await savePermit(transaction, target.permit, linkedPermit);
  return permit;
}

export async function submitPermit(
  context: RequestContext,
  permitId: string,
  input: PermitSubmission,
): Promise<Permit> {
  const { permit, linkedPermit, previousGroup } = await updatePermitGroup(
    context.transaction,
    permitId,
    async (group) => drafts.submitPermit(group, input, await loadDraftContext(context, [])),
  );
  await notifyAboutPermit(context, permit, 'submitted', permit.approverIds);
  if (linkedPermit && linkedPermit !== previousGroup.linkedPermit) {
    await notifyAboutPermit(context, linkedPermit, 'submitted', linkedPermit.approverIds);
  }
  return permit;
}

/** Runs the optional last steps of a create or an update: the gas test and the submission. */
async function completeDraft(
  context: RequestContext,
  permitId: string,
  { gasTest, submit }: PermitUpdate,
): Promise<Permit> {
  if (gasTest) await recordGasTest(context, permitId, { includeLinked: true, ...gasTest });
  if (submit) await submitPermit(context, permitId, { includeLinked: true });
  return getPermit(context.transaction, permitId);
}

export async function createPermit(context: RequestContext, input: PermitInput): Promise<Permit> {
  await lockForAssignment(context);
  await assertNoArchivedReferences(context.transaction, [input]);
  const { id } = await createDraft(context, input);
  if (input.insideVessel) {
    await createDraft(context, {
      ...input,
      id: randomUUID(),
      type: 'confined_space',
      linkedPermitId: id,
      additionalMeasures: [],
    });
  }
  return completeDraft(context, id, input);
}

export async function updatePermit(context: RequestContext, permitId: string, input: PermitUpdate): Promise<Permit> {
  await lockForAssignment(context);
  const { permit, previousGroup } = await updatePermitGroup(context.transaction, permitId, async (group) =>
    drafts.updateDraft(group, input, await loadDraftContext(context, [input, ...listGroupPermits(group)])),
  );
  await assertNoArchivedReferences(context.transaction, [permit], [previousGroup.permit]);
  return completeDraft(context, permitId, input);
}
