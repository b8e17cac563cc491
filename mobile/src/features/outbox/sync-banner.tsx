import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { usePlantState } from '../../session/use-session';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { spacing } from '../../ui/theme';
import { useOutboxCounts } from './use-outbox-counts';

function openOutbox(): void {
  router.navigate('/outbox');
}

/** The outbox screen lists the rejected items itself, and needs no link to itself. */
export function SyncBanner({ isOnOutboxScreen }: { isOnOutboxScreen?: boolean }): ReactElement | null {
  const t = useTranslate();
  const isOnline = usePlantState((state) => state.isOnline);
  const { pendingCount, rejectedCount } = useOutboxCounts();
  const showsRejections = rejectedCount > 0 && !isOnOutboxScreen;
  if (isOnline && !showsRejections) return null;
  const offlineTitle =
    pendingCount > 0 ? t('outbox.banner.waiting', { count: pendingCount }) : t('outbox.banner.offline');
  return (
    <Column aria-live="polite" gap="sm" style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
      {!isOnline && (
        <Notice
          tone="inverse"
          icon={CloudOff}
          title={offlineTitle}
          onPress={isOnOutboxScreen ? undefined : openOutbox}
        />
      )}
      {showsRejections && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={t('outbox.banner.rejected', { count: rejectedCount })}
          onPress={openOutbox}
        />
      )}
    </Column>
  );
}
