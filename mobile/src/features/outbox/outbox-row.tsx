import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Badge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useOutboxCounts } from './use-outbox-counts';

export function OutboxRow(): ReactElement {
  const t = useTranslate();
  const { pendingCount, rejectedCount } = useOutboxCounts();
  const unsentCount = pendingCount + rejectedCount;
  return (
    <ListRow
      title={t('outbox.title')}
      subtitle={unsentCount === 0 ? t('outbox.emptyTitle') : null}
      leading={<IconTile icon={CloudUpload} />}
      trailing={
        unsentCount > 0 && <Badge tone={rejectedCount > 0 ? 'danger' : 'warning'} label={String(unsentCount)} />
      }
      onPress={() => router.push('/outbox')}
    />
  );
}
