import { randomUUID } from 'node:crypto';
import type { Hazard } from '../../src/hazards/hazard-schema';
import { reportHazard } from '../../src/hazards/hazard-transitions';
import { buildContext } from '../users/user-factory';

export function buildHazard(overrides: Partial<Hazard> = {}): Hazard {
  const input = { areaId: randomUUID(), title: 'Methanol drip at pump seal', grade: overrides.grade ?? 'general' };
  return { ...reportHazard(input, buildContext()), ...overrides };
}
