import type { Feature } from '../feature-types';
import { notifyExpiringCertificates } from './certificate-jobs';
import { listWorkingSetCertificates } from './certificate-repository';
import { registerCertificateRoutes } from './certificate-routes';

export const certificateFeature: Feature = {
  registerRoutes: registerCertificateRoutes,
  workingSet: { certificate: listWorkingSetCertificates },
  jobs: [notifyExpiringCertificates],
};
