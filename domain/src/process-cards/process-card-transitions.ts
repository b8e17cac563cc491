import type { ActionContext } from '../records/action-context';
import { assertNotArchived } from '../records/record-archival';
import { assertCurrentVersion } from '../records/record-assertions';
import type {
  Parameter,
  ParameterInput,
  ProcessCard,
  ProcessCardInput,
  ProcessCardUpdate,
} from './process-card-schema';

export function createParameter(input: ParameterInput & { id: string }): Parameter {
  return {
    id: input.id,
    name: input.name,
    equipmentId: input.equipmentId ?? null,
    unit: input.unit || null,
    min: input.min ?? null,
    max: input.max ?? null,
    consequence: input.consequence ?? '',
    response: input.response,
  };
}

export function createProcessCard(
  input: ProcessCardInput,
  parameters: Parameter[],
  context: ActionContext & { plantId: string },
): ProcessCard {
  return {
    ...input,
    id: input.id ?? context.commandId,
    plantId: context.plantId,
    parameters,
    version: 1,
    archivedAt: null,
    createdAt: context.now,
  };
}

/** Returns the card's next revision. */
export function reviseProcessCard(card: ProcessCard, input: ProcessCardUpdate, parameters: Parameter[]): ProcessCard {
  assertNotArchived(card);
  assertCurrentVersion(card, input.version);
  const { areaId = card.areaId, name = card.name } = input;
  return { ...card, areaId, name, parameters, version: card.version + 1 };
}
