import { MIN_PASSWORD_LENGTH, registrationInputSchema } from '@plant-safety/domain/accounts/account-schema';
import type { ReactElement } from 'react';
import { useAccount, useTranslate } from '../../session/use-account';
import { bindField } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { EmailField, PasswordField, TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { Text } from '../../ui/text';
import { useAuthentication } from './use-authentication';

export function RegisterScreen(): ReactElement {
  const t = useTranslate();
  const language = useAccount((account) => account.language);
  const { form, controller } = useSchemaForm({
    defaultValues: { name: '', email: '', password: '', language },
    schema: registrationInputSchema,
    fieldsByErrorCode: { duplicate_email: 'email' },
    onSubmit: useAuthentication('/auth/register'),
  });
  return (
    <FormScreen
      title={t('accounts.register.title')}
      headerKind="back"
      submitLabel={t('accounts.register.submit')}
      controller={controller}
    >
      <Text color="textSecondary">{t('accounts.register.text')}</Text>
      <form.Field name="name">
        {(field) => (
          <TextField label={t('accounts.fullName')} autoComplete="name" autoCapitalize="words" {...bindField(field)} />
        )}
      </form.Field>
      <form.Field name="email">
        {(field) => <EmailField label={t('accounts.email')} {...bindField(field)} />}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <PasswordField
            label={t('accounts.password')}
            hint={t('accounts.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            {...bindField(field)}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}
