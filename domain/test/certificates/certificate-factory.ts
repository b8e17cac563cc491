import { randomUUID } from 'node:crypto';
import type { Certificate } from '../../src/certificates/certificate-schema';
import { NOW, PLANT_ID } from '../users/user-factory';

export const HOLDER_ID = '00000000-0000-4000-8000-000000000002';

export function buildCertificate(overrides: Partial<Certificate> = {}): Certificate {
  return {
    id: randomUUID(),
    plantId: PLANT_ID,
    holderId: HOLDER_ID,
    kind: 'welding',
    kindName: null,
    number: 'W-2024-0417',
    photoUrl: null,
    expiresOn: '2029-06-30',
    remindedAt: null,
    version: 1,
    archivedAt: null,
    createdAt: NOW,
    ...overrides,
  };
}
