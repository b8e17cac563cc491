import { NotFoundError } from '../errors/domain-errors';
import type { ActionContext } from '../records/action-context';
import { CHECKLISTS, type MeasureKey } from './permit-checklists';
import type { CheckedMeasure, MeasureCheck, PermitInput } from './permit-inputs';
import { assertEffectiveState, assertRequester } from './permit-permissions';
import type { Permit, PermitMeasure } from './permit-schema';
import { isMeasureComplete, PREPARATION_STATES } from './permit-status';

export interface MeasureContext extends ActionContext {
  generateId(): string;
  getMeasureText(key: MeasureKey): string;
}

const UNCHECKED_FIELDS = { checked: false, notApplicableReason: null, checkedById: null, checkedAt: null };

/** Identifies a measure in `checkedMeasures`, before it has an id. */
export function getMeasureName({ key, text }: Pick<PermitMeasure, 'key' | 'text'>): string {
  return key ?? text;
}

export function listAdditionalMeasures({ measures }: Permit): string[] {
  return measures.filter(({ key }) => key === null).map(({ text }) => text);
}

function applyCheck(measure: PermitMeasure, check: MeasureCheck, { actor, now }: ActionContext): PermitMeasure {
  const { checked, notApplicableReason = null } = check;
  if (!checked && notApplicableReason === null) return { ...measure, ...UNCHECKED_FIELDS };
  return { ...measure, checked, notApplicableReason, checkedById: actor.id, checkedAt: now };
}

/** An unchanged check keeps its author and time. */
function applyCheckedMeasures(
  measure: PermitMeasure,
  checkedMeasures: CheckedMeasure[],
  context: ActionContext,
): PermitMeasure {
  const check = checkedMeasures.find(({ name }) => name === getMeasureName(measure));
  if (!check) return { ...measure, ...UNCHECKED_FIELDS };
  const { notApplicableReason = null } = check;
  if (isMeasureComplete(measure) && measure.notApplicableReason === notApplicableReason) return measure;
  return applyCheck(measure, { checked: notApplicableReason === null, notApplicableReason }, context);
}

/** The checklist of the type, then the additional measures. Those in `previousMeasures` keep their ids. */
export function buildMeasures(
  input: PermitInput,
  previousMeasures: PermitMeasure[],
  context: MeasureContext,
): PermitMeasure[] {
  const definitions = [
    ...CHECKLISTS[input.type].map((key) => ({ key, text: context.getMeasureText(key) })),
    ...[...new Set(input.additionalMeasures)].map((text) => ({ key: null, text })),
  ];
  return definitions.map(({ key, text }) => {
    const previousMeasure = previousMeasures.find(
      (measure) => measure.key === key && (key !== null || measure.text === text),
    );
    const measure = previousMeasure ?? { id: context.generateId(), key, text, ...UNCHECKED_FIELDS };
    return input.checkedMeasures ? applyCheckedMeasures(measure, input.checkedMeasures, context) : measure;
  });
}

/** Refused during active work: a measure that no longer holds calls for a suspension. */
export function checkMeasure(permit: Permit, measureId: string, input: MeasureCheck, context: ActionContext): Permit {
  assertRequester(context.actor, permit, 'check the measures of');
  if (!permit.measures.some(({ id }) => id === measureId)) throw new NotFoundError('measure', measureId);
  assertEffectiveState(permit, PREPARATION_STATES, context.now);
  const measures = permit.measures.map((measure) =>
    measure.id === measureId ? applyCheck(measure, input, context) : measure,
  );
  return { ...permit, measures };
}
