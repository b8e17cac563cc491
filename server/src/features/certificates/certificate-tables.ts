export type CertificateTables = Record<never, never>;
