/** The day before the test server's initial date. */
export const EXPIRED_ON = '2027-01-11';

export function buildCertificateInput(plant, overrides = {}) {
  return { holderId: plant.worker.id, kind: 'welding', number: 'W-2024-0417', expiresOn: '2029-06-30', ...overrides };
}

export function createCertificate(plant, overrides = {}) {
  return plant.admin.post('/certificates', buildCertificateInput(plant, overrides));
}
