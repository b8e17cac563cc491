import type { Parameter, ParameterChange } from './process-card-schema';

const COMPARED_FIELDS = ['name', 'equipmentId', 'unit', 'min', 'max', 'consequence', 'response'] as const;

/** The difference between two revisions: the added and changed parameters in card order, then the removed ones. */
export function listParameterChanges(previousParameters: Parameter[], parameters: Parameter[]): ParameterChange[] {
  const changes: ParameterChange[] = [];
  for (const parameter of parameters) {
    const previousParameter = previousParameters.find(({ id }) => id === parameter.id);
    if (!previousParameter) {
      changes.push({ kind: 'added', parameter, previousParameter: null });
    } else if (COMPARED_FIELDS.some((field) => parameter[field] !== previousParameter[field])) {
      changes.push({ kind: 'changed', parameter, previousParameter });
    }
  }
  for (const parameter of previousParameters) {
    const isRemoved = !parameters.some(({ id }) => id === parameter.id);
    if (isRemoved) changes.push({ kind: 'removed', parameter, previousParameter: null });
  }
  return changes;
}
