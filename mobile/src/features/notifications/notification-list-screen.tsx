import type { Notification } from '@plant-safety/domain/notifications/notification-schema';
import { isRecordType } from '@plant-safety/domain/records/resource-paths';
import { compareInstants } from '@plant-safety/domain/time/instant';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Badge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { PushPrompt } from '../push/push-prompt';
import { notificationCommands } from './notification-commands';
import { openNotificationTarget } from './notification-navigation';
import { useUnreadNotifications } from './use-notifications';

const NotificationRow = memo(function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const t = useTranslate();
  const { queueCommand } = useSession();
  const { formatTime } = useTimeFormatter();
  const { id, recordType, read, urgent } = notification;
  // A newer server can name a record type that this release lacks.
  const isKnownType = isRecordType(recordType);
  const unreadTone = urgent ? 'danger' : 'brand';

  const opening = useAction(async () => {
    openNotificationTarget(notification);
    if (!read) await queueCommand(notificationCommands.markRead, id, {});
  });

  return (
    <ListRow
      title={notification.title}
      subtitle={notification.body}
      leading={<IconTile icon={isKnownType ? RECORD_ICONS[recordType] : Bell} tone={read ? 'neutral' : unreadTone} />}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="caption">{formatTime(notification.at)}</Text>
          {!read && <Badge tone={unreadTone} label={t('notifications.new')} />}
        </Column>
      }
      hasChevron={false}
      onPress={() => void opening.run()}
    />
  );
});

export function NotificationListScreen(): ReactElement {
  const t = useTranslate();
  const { queueCommand } = useSession();
  const { formatDay } = useTimeFormatter();
  const unreadNotifications = useUnreadNotifications();

  async function markAllRead(): Promise<void> {
    for (const { id } of unreadNotifications) await queueCommand(notificationCommands.markRead, id, {});
  }

  return (
    <RecordListScreen
      title={t('notifications.title')}
      headerKind="tab"
      menuItems={[
        unreadNotifications.length > 0 && {
          label: t('notifications.markAllRead'),
          icon: CheckCheck,
          onPress: markAllRead,
        },
      ]}
      listHeader={<PushPrompt style={{ marginBottom: spacing.md }} />}
      recordType="notification"
      views={[
        { key: 'all', label: t('common.all'), matches: () => true, historyQuery: {} },
        { key: 'unread', label: t('notifications.unread'), matches: (notification) => !notification.read },
      ]}
      compareRecords={(first, second) => compareInstants(second.at, first.at)}
      searchPlaceholder={t('notifications.searchPlaceholder')}
      getSearchTexts={(notification) => [notification.title, notification.body]}
      getTime={(notification) => notification.at}
      getSectionTitle={(notification) => formatDay(notification.at)}
      renderRow={(notification) => <NotificationRow notification={notification} />}
      emptyIcon={Bell}
      emptyText={t('notifications.emptyText')}
    />
  );
}
