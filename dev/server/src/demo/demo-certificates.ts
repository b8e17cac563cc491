import type { CertificateKind } from '@plant-safety/domain/certificates/certificate-schema';
import type { StoredFile } from '@plant-safety/domain/files/file-schema';
import { addDays, toLocalDate } from '@plant-safety/domain/time/plant-time';
import sharp from 'sharp';
import type { DemoAccountName } from './demo-accounts';
import { DEMO_TIME_ZONE, type DemoPlant } from './demo-plant';
import type { DemoTimeline, Scenario } from './demo-timeline';

interface DemoCertificate {
  holder: DemoAccountName;
  kind: CertificateKind;
  number: string;
  /** Days from the end of the history to the expiry date. */
  remainingDayCount: number;
}

const DEMO_CERTIFICATES: DemoCertificate[] = [
  { holder: 'worker', kind: 'hazardous_process', number: 'HP-20418', remainingDayCount: 610 },
  { holder: 'worker', kind: 'attendant', number: 'AT-00127', remainingDayCount: 41 },
  { holder: 'operator', kind: 'hazardous_process', number: 'HP-19755', remainingDayCount: 385 },
  { holder: 'operator', kind: 'work_at_height', number: 'WH-07342', remainingDayCount: -2 },
  { holder: 'technician', kind: 'welding', number: 'WC-31906', remainingDayCount: 820 },
  { holder: 'technician', kind: 'electrical', number: 'EL-28533', remainingDayCount: 295 },
  { holder: 'supervisor', kind: 'attendant', number: 'AT-00098', remainingDayCount: 240 },
  { holder: 'ehs', kind: 'safety_management', number: 'SM-04471', remainingDayCount: 530 },
];

function drawCertificatePhoto(holderName: string, number: string, expiresOn: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="600" font-family="sans-serif" fill="#22313a">
    <rect width="960" height="600" fill="#6f7a80"/>
    <rect x="50" y="40" width="860" height="520" rx="32" fill="#f1f6f2"/>
    <text x="100" y="105" font-size="32" font-weight="bold" fill="#1d6b57">OPERATOR CERTIFICATE (SPECIMEN)</text>
    <rect x="100" y="160" width="210" height="270" rx="12" fill="#c9dbe6"/>
    <g fill="#7d93a3"><circle cx="205" cy="265" r="52"/><path d="M115 430a90 95 0 0 1 180 0z"/></g>
    <text x="360" y="230" font-size="56" font-weight="bold">${holderName}</text>
    <text x="360" y="315" font-size="38">No. ${number}</text>
    <text x="360" y="385" font-size="38">Valid until ${expiresOn}</text>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function listCertificateScenarios({ users }: DemoPlant, timeline: DemoTimeline): Scenario[] {
  const endDate = toLocalDate(timeline.endAt, DEMO_TIME_ZONE);
  return DEMO_CERTIFICATES.map(({ holder, remainingDayCount, ...fields }) => async () => {
    const expiresOn = addDays(endDate, remainingDayCount);
    const photo = await drawCertificatePhoto(users[holder].name, fields.number, expiresOn);
    const { body } = await users.ehs.sendFile<StoredFile>('/files', photo);
    await users.ehs.post('/certificates', { ...fields, holderId: users[holder].id, expiresOn, photoUrl: body.url });
  });
}
