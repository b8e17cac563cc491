import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSendStatus } from '../../session/use-send-status';
import { Badge } from '../badge';

/** Marks a record with content that the server does not have. */
export function SendStatusBadge({ recordId }: { recordId: string }): ReactElement | null {
  const t = useTranslate();
  const status = useSendStatus(recordId);
  if (status === 'sent') return null;
  if (status === 'rejected') return <Badge tone="danger" icon={CircleAlert} label={t('outbox.status.rejected')} />;
  return <Badge icon={CloudUpload} label={t('outbox.status.pending')} />;
}
