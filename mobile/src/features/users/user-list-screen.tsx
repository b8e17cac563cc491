import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Avatar } from '../../ui/avatar';
import { compareNames } from '../../ui/compare-text';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import { RoleGuard } from '../../ui/screens/role-guard';
import { formatRoles } from './user-text';

export function UserListScreen(): ReactElement {
  const t = useTranslate();
  return (
    <RoleGuard title={t('users.title')} isAllowed={canAdministerPlant}>
      <RecordListScreen
        title={t('users.title')}
        recordType="user"
        views={[
          { key: 'active', label: t('users.active'), matches: (user) => user.active },
          { key: 'deactivated', label: t('users.deactivated'), matches: (user) => !user.active },
        ]}
        compareRecords={compareNames}
        searchPlaceholder={t('users.searchPlaceholder')}
        getSearchTexts={(user) => [user.name, user.email]}
        renderRow={(user) => (
          <ListRow
            title={user.name}
            subtitle={formatRoles(user, t)}
            leading={<Avatar name={user.name} size={40} />}
            onPress={() => openRecord('user', user.id)}
          />
        )}
        emptyIcon={Users}
        emptyText={t('users.emptyText')}
        createAction={{ label: t('plants.invite.title'), onPress: () => router.push('/invite') }}
      />
    </RoleGuard>
  );
}
