import type { ResetCode } from '@plant-safety/domain/accounts/account-schema';
import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import { ROLES, userUpdateSchema, type Role, type User } from '@plant-safety/domain/users/user-schema';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Card, ListCard } from '../../ui/card';
import { bindField, FieldFrame, type FieldBinding } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { toggleValue } from '../../ui/forms/select-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { CheckRow, ListRow } from '../../ui/list-row';
import { goBack } from '../../ui/navigation';
import { RecordLoader } from '../../ui/records/record-loader';
import { RoleGuard } from '../../ui/screens/role-guard';
import { Screen } from '../../ui/screens/screen';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { monospaceFont } from '../../ui/theme';
import { showSuccessToast } from '../../ui/toast';
import { MultiAreaField } from '../areas/area-fields';
import { DeactivationSheet } from './deactivation-sheet';

function UserCard({ user }: { user: User }): ReactElement {
  const t = useTranslate();
  return (
    <ListCard>
      <ListRow
        title={user.name}
        subtitle={user.email}
        leading={<Avatar name={user.name} size={56} />}
        trailing={!user.active && <Badge label={t('users.deactivated')} />}
      />
    </ListCard>
  );
}

function RoleList({ value, onChange, error }: FieldBinding<Role[]>): ReactElement {
  const t = useTranslate();
  return (
    <FieldFrame label={t('users.rolesLabel')} error={error}>
      <ListCard>
        {ROLES.map((role) => (
          <CheckRow
            key={role}
            title={t(`users.roles.${role}`)}
            subtitle={t(`users.roleDescriptions.${role}`)}
            value={value.includes(role)}
            onChange={() => onChange(toggleValue(value, role))}
          />
        ))}
      </ListCard>
    </FieldFrame>
  );
}

function ResetCodeSheet({
  user,
  resetCode,
  onClose,
}: {
  user: User;
  resetCode: ResetCode;
  onClose(): void;
}): ReactElement {
  const t = useTranslate();
  const { formatTime } = useTimeFormatter();
  return (
    <Sheet title={t('accounts.reset.code')} onClose={onClose}>
      <Card>
        <Text variant="largeTitle" align="center" selectable style={{ fontFamily: monospaceFont }}>
          {resetCode.code}
        </Text>
      </Card>
      <Text color="textSecondary">
        {t('users.resetCode.text', { name: user.name, time: formatTime(resetCode.expiresAt) })}
      </Text>
    </Sheet>
  );
}

function UserForm({ user }: { user: User }): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();
  const [resetCode, setResetCode] = useState<ResetCode | null>(null);
  const [isDeactivating, setIsDeactivating] = useState(false);
  const { form, controller } = useSchemaForm({
    defaultValues: { roles: user.roles, areaIds: user.areaIds },
    schema: userUpdateSchema,
    fieldsByErrorCode: { last_admin: 'roles' },
    async onSubmit(body) {
      await runOnlineCommand({ method: 'PATCH', path: `/users/${user.id}`, body });
      goBack();
      showSuccessToast(t('common.saved'));
    },
  });

  async function issueResetCode(): Promise<void> {
    setResetCode(await runOnlineCommand<ResetCode>({ path: `/users/${user.id}/reset-code` }));
  }

  const menuItems = [
    { label: t('users.resetCode.action'), icon: KeyRound, onPress: issueResetCode },
    { label: t('users.deactivate.action'), icon: UserX, isDestructive: true, onPress: () => setIsDeactivating(true) },
  ];
  return (
    <FormScreen title={user.name} headerKind="back" menuItems={menuItems} controller={controller}>
      <UserCard user={user} />
      <form.Field name="roles">{(field) => <RoleList {...bindField(field)} />}</form.Field>
      <form.Field name="areaIds">
        {(field) => <MultiAreaField label={t('users.areasLabel')} placeholder={t('areas.all')} {...bindField(field)} />}
      </form.Field>
      {resetCode && <ResetCodeSheet user={user} resetCode={resetCode} onClose={() => setResetCode(null)} />}
      {isDeactivating && <DeactivationSheet user={user} onClose={() => setIsDeactivating(false)} />}
    </FormScreen>
  );
}

export function UserDetailScreen({ userId }: { userId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RoleGuard title={t('users.title')} isAllowed={canAdministerPlant}>
      <RecordLoader recordType="user" recordId={userId} title={t('users.title')}>
        {(user) =>
          user.active ? (
            <UserForm user={user} />
          ) : (
            <Screen title={user.name}>
              <UserCard user={user} />
            </Screen>
          )
        }
      </RecordLoader>
    </RoleGuard>
  );
}
