import { deactivationInputSchema, type User } from '@plant-safety/domain/users/user-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { Text } from '../../ui/text';
import { UserField } from './user-fields';

const DEFAULT_VALUES: { successorId: string | null } = { successorId: null };

export function DeactivationSheet({ user, onClose }: { user: User; onClose(): void }): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();
  const { form, controller } = useSchemaForm({
    defaultValues: DEFAULT_VALUES,
    schema: deactivationInputSchema,
    async onSubmit(body) {
      await runOnlineCommand({ path: `/users/${user.id}/deactivate`, body });
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('users.deactivate.title', { name: user.name })}
      submitLabel={t('users.deactivate.action')}
      isDestructive
      controller={controller}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('users.deactivate.text')}</Text>
      <form.Field name="successorId">
        {(field) => (
          <UserField
            label={t('users.deactivate.successor')}
            isOptional
            isEligible={({ id }) => id !== user.id}
            {...bindField(field)}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
