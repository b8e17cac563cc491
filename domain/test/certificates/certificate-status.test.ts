import { randomUUID } from 'node:crypto';
import { findRenewal, getCertificateStatus } from '../../src/certificates/certificate-status';
import { NOW } from '../users/user-factory';
import { buildCertificate, HOLDER_ID } from './certificate-factory';

const TODAY = '2027-01-12';
const YESTERDAY = '2027-01-11';

function getStatus(...certificateFields) {
  return getCertificateStatus(certificateFields.map(buildCertificate), HOLDER_ID, TODAY);
}

test.each([
  [YESTERDAY, 'expired'],
  [TODAY, 'expiring'],
  ['2027-03-13', 'expiring'],
  ['2027-03-14', 'valid'],
])('a certificate that expires on %s is %s', (expiresOn, expectedState) => {
  expect(getStatus({ expiresOn })).toEqual({ state: expectedState, expiresOn });
});

test("another holder's certificate does not count", () => {
  expect(getStatus({ holderId: randomUUID() })).toEqual({ state: 'none', expiresOn: null });
});

test('an archived certificate does not count', () => {
  expect(getStatus({ expiresOn: YESTERDAY, archivedAt: NOW }).state).toBe('none');
});

test('a renewal supersedes the expired certificate of the same kind', () => {
  expect(getStatus({ expiresOn: '2030-01-11' }, { expiresOn: YESTERDAY })).toEqual({
    state: 'valid',
    expiresOn: '2030-01-11',
  });
});

test('an archived renewal supersedes nothing', () => {
  expect(getStatus({ expiresOn: YESTERDAY }, { archivedAt: NOW }).state).toBe('expired');
});

test('a valid certificate does not supersede an expired one of another kind', () => {
  expect(getStatus({ kind: 'electrical' }, { kind: 'welding', expiresOn: YESTERDAY })).toEqual({
    state: 'expired',
    expiresOn: YESTERDAY,
  });
});

test.each([
  ['boiler OPERATOR', 'valid'],
  ['Radiography', 'expired'],
])('an expired "Boiler operator" certificate and a valid "%s" one give the state %s', (kindName, expectedState) => {
  const expiredFields = { kind: 'other', kindName: 'Boiler operator', expiresOn: YESTERDAY };

  expect(getStatus(expiredFields, { kind: 'other', kindName }).state).toBe(expectedState);
});

test('the renewal of a certificate is the one of its kind that expires last', () => {
  const certificates = ['2024-01-01', '2030-01-01', '2027-01-01'].map((expiresOn) => buildCertificate({ expiresOn }));

  expect(findRenewal(certificates, certificates[0])).toBe(certificates[1]);
});

test('an earlier certificate is not the renewal of an archived one', () => {
  const archivedCertificate = buildCertificate({ archivedAt: NOW });

  expect(findRenewal([buildCertificate({ expiresOn: YESTERDAY })], archivedCertificate)).toBeUndefined();
});
