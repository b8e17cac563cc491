import { router } from 'expo-router';

/** The route parameters that pre-fill the work order form. A hazard supplies its equipment, text and photos. */
export type WorkOrderPrefill = Partial<Record<'equipmentId' | 'hazardId', string>>;

export function openWorkOrderForm(prefill: WorkOrderPrefill = {}): void {
  router.push({ pathname: '/work-orders/new', params: prefill });
}
