import type { DemoPlant } from './demo-plant';
import type { DemoTimeline, Scenario } from './demo-timeline';

export function listCertificateScenarios(_plant: DemoPlant, _timeline: DemoTimeline): Scenario[] {
  return [];
}
