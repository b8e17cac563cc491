import type { CertificateStatus } from '@plant-safety/domain/certificates/certificate-status';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/theme';

export const CERTIFICATE_TONES: Record<CertificateStatus['state'], Tone> = {
  none: 'neutral',
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
};

export function CertificateStatusBadge({ status }: { status: CertificateStatus }): ReactElement {
  const t = useTranslate();
  const { formatDate } = useTimeFormatter();
  const { state, expiresOn } = status;
  return (
    <Badge
      tone={CERTIFICATE_TONES[state]}
      icon={state === 'expired' ? TriangleAlert : undefined}
      label={t(`certificates.statuses.${state}`, { date: expiresOn && formatDate(expiresOn) })}
    />
  );
}
