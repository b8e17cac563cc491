import type { Certificate } from '@plant-safety/domain/certificates/certificate-schema';

export interface CertificateTables {
  certificates: Certificate;
}
