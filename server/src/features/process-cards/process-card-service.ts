import { randomUUID } from 'node:crypto';
import { listParameterChanges } from '@plant-safety/domain/process-cards/parameter-changes';
import { createParameterTrend } from '@plant-safety/domain/process-cards/parameter-trend';
import { canEditProcessCards } from '@plant-safety/domain/process-cards/process-card-permissions';
import type {
  Parameter,
  ParameterInput,
  ProcessCard,
  ProcessCardInput,
  ProcessCardUpdate,
  Revision,
} from '@plant-safety/domain/process-cards/process-card-schema';
import * as transitions from '@plant-safety/domain/process-cards/process-card-transitions';
import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import type { Trend } from '@plant-safety/domain/rounds/round-schema';
import type { RequestContext } from '../../database/transaction-context';
import { assertNoArchivedReferences } from '../archive-assertions';
import { listTrends } from '../rounds/result-repository';
import { reviseLinkedRoutes } from '../routes/route-parameter-service';
import {
  getProcessCard,
  getProcessCardForUpdate,
  insertProcessCard,
  insertRevision,
  listStoredRevisions,
  updateProcessCardRow,
} from './process-card-repository';

function assertCanEditProcessCards({ actor }: RequestContext): void {
  assertAllowed(canEditProcessCards(actor), actor, 'edit process cards');
}

function createParameters(inputs: ParameterInput[]): Parameter[] {
  return inputs.map((input) => transitions.createParameter({ ...input, id: input.id ?? randomUUID() }));
}

export async function createProcessCard(context: RequestContext, input: ProcessCardInput): Promise<ProcessCard> {
  assertCanEditProcessCards(context);
  const card = transitions.createProcessCard(input, createParameters(input.parameters), context);
  await assertNoArchivedReferences(context.transaction, [card, ...card.parameters]);
  await insertProcessCard(context.transaction, card);
  await insertRevision(context, card, null);
  return card;
}

export async function reviseProcessCard(
  context: RequestContext,
  cardId: string,
  input: ProcessCardUpdate,
): Promise<ProcessCard> {
  assertCanEditProcessCards(context);
  const previousCard = await getProcessCardForUpdate(context.transaction, cardId);
  const parameters = input.parameters ? createParameters(input.parameters) : previousCard.parameters;
  const card = transitions.reviseProcessCard(previousCard, input, parameters);
  await assertNoArchivedReferences(
    context.transaction,
    [card, ...parameters],
    [previousCard, ...previousCard.parameters],
  );
  await updateProcessCardRow(context.transaction, card);
  await insertRevision(context, card, input.reason);
  await reviseLinkedRoutes(context.transaction, listParameterChanges(previousCard.parameters, parameters));
  return card;
}

export async function archiveProcessCard(context: RequestContext, cardId: string): Promise<ProcessCard> {
  assertCanEditProcessCards(context);
  const previousCard = await getProcessCardForUpdate(context.transaction, cardId);
  const card = { ...previousCard, archivedAt: previousCard.archivedAt ?? context.now };
  await updateProcessCardRow(context.transaction, card);
  await reviseLinkedRoutes(context.transaction, listParameterChanges(card.parameters, []));
  return card;
}

/** Newest first. */
export async function listRevisions({ transaction }: RequestContext, cardId: string): Promise<Revision[]> {
  const card = await getProcessCard(transaction, cardId);
  const revisions = await listStoredRevisions(transaction, card.id);
  return revisions.map(({ parameters, ...revision }, index) => ({
    ...revision,
    changes: listParameterChanges(revisions[index + 1]?.parameters ?? [], parameters),
  }));
}

/** One trend for each parameter. It has no points until a reading in the current unit exists. */
export async function listParameterTrends(context: RequestContext, cardId: string): Promise<Trend[]> {
  const { parameters } = await getProcessCard(context.transaction, cardId);
  const parameterIds = parameters.map(({ id }) => id);
  const trends = await listTrends(context, 'parameterId', parameterIds);
  return parameters.map((parameter) => {
    const trend = trends.find(({ id, unit }) => id === parameter.id && unit === parameter.unit);
    return createParameterTrend(parameter, trend?.points ?? []);
  });
}
