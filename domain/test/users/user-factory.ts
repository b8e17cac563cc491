import { randomUUID } from 'node:crypto';
import type { User } from '../../src/users/user-schema';

export const PLANT_ID = '00000000-0000-4000-8000-000000000001';
export const NOW = '2027-01-12T02:00:00.000Z';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    plantId: PLANT_ID,
    name: 'Li Wei',
    email: 'li.wei@example.com',
    language: 'en',
    roles: ['worker'],
    areaIds: [],
    active: true,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildContext(actor = buildUser(), now = NOW) {
  return { actor, now, plantId: PLANT_ID, commandId: randomUUID() };
}
