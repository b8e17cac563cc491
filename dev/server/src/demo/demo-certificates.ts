import type { CertificateKind } from '@plant-safety/domain/certificates/certificate-schema';
import { addDays, toLocalDate } from '@plant-safety/domain/time/plant-time';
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

export function listCertificateScenarios({ users }: DemoPlant, timeline: DemoTimeline): Scenario[] {
  const endDate = toLocalDate(timeline.endAt, DEMO_TIME_ZONE);
  return DEMO_CERTIFICATES.map(({ holder, remainingDayCount, ...fields }) => async () => {
    const expiresOn = addDays(endDate, remainingDayCount);
    await users.ehs.post('/certificates', { ...fields, holderId: users[holder].id, expiresOn });
  });
}
