import { router } from 'expo-router';

export function openMaintenancePlanForm(prefill: { equipmentId?: string } = {}): void {
  router.push({ pathname: '/maintenance-plans/new', params: prefill });
}
