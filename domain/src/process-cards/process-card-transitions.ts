import { ConflictError } from '../errors/domain-errors';
import { assertCurrentVersion } from '../records/record-assertions';
import type { Parameter, ParameterInput, ProcessCard, ProcessCardUpdate } from './process-card-schema';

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

/** Returns the card's next revision. */
export function reviseProcessCard(card: ProcessCard, input: ProcessCardUpdate, parameters: Parameter[]): ProcessCard {
  if (card.archivedAt !== null) throw new ConflictError('invalid_state', `process card ${card.id} is archived`);
  assertCurrentVersion(card, input.version);
  const { areaId = card.areaId, name = card.name } = input;
  return { ...card, areaId, name, parameters, version: card.version + 1 };
}
