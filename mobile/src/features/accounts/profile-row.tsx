import { profileUpdateSchema } from '@plant-safety/domain/accounts/account-schema';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { Avatar } from '../../ui/avatar';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { formatRoles } from '../users/user-text';

function NameSheet({ name, onClose }: { name: string; onClose(): void }): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();
  const { form, controller } = useSchemaForm({
    defaultValues: { name },
    schema: profileUpdateSchema,
    async onSubmit(body) {
      await runOnlineCommand({ method: 'PATCH', path: '/me', body });
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('accounts.me.editName')}
      submitLabel={t('common.save')}
      controller={controller}
      onClose={onClose}
    >
      <form.Field name="name">
        {(field) => <TextField label={t('accounts.fullName')} {...bindField(field)} />}
      </form.Field>
    </FormSheet>
  );
}

export function ProfileRow(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        title={user.name}
        subtitle={formatRoles(user, t)}
        leading={<Avatar name={user.name} size={60} />}
        onPress={() => setIsEditing(true)}
      >
        <Text variant="secondary" numberOfLines={1}>
          {user.email}
        </Text>
      </ListRow>
      {isEditing && <NameSheet name={user.name} onClose={() => setIsEditing(false)} />}
    </>
  );
}
