import { router } from 'expo-router';

/** The route parameters that pre-fill the permit form. */
export type PermitPrefill = Partial<Record<'workOrderId' | 'equipmentId' | 'areaId' | 'description', string>>;

export function openPermitForm(prefill: PermitPrefill = {}): void {
  router.push({ pathname: '/permits/new', params: prefill });
}

export function openPermitMeasures(permitId: string): void {
  router.push(`/permits/${permitId}/measures`);
}
