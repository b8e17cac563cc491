import { router } from 'expo-router';

/** The route parameters that pre-fill the hazard form. */
export type HazardPrefill = Partial<
  Record<'title' | 'description' | 'areaId' | 'equipmentId' | 'riskPointId' | 'roundId' | 'checkpointId', string>
> & {
  /** Comma-separated. */
  photoUrls?: string;
};

export function openHazardForm(prefill: HazardPrefill = {}): void {
  router.push({ pathname: '/hazards/new', params: prefill });
}
