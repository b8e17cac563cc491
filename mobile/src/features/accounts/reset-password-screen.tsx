import {
  MIN_PASSWORD_LENGTH,
  passwordResetInputSchema,
  RESET_CODE_VALIDITY_MINUTES,
  resetRequestInputSchema,
} from '@plant-safety/domain/accounts/account-schema';
import { useState, type ReactElement } from 'react';
import { useAccount, useAccountApi, useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { bindField } from '../../ui/forms/field-frame';
import { EmailField, PasswordField, TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { Screen } from '../../ui/screens/screen';
import { Text } from '../../ui/text';
import { useAuthentication } from './use-authentication';

function CodeRequestForm({ email, onContinue }: { email: string; onContinue(email: string): void }): ReactElement {
  const t = useTranslate();
  const api = useAccountApi();
  const { form, controller } = useSchemaForm({
    defaultValues: { email },
    schema: resetRequestInputSchema,
    fieldsByErrorCode: { mail_not_configured: 'email', too_many_attempts: 'email' },
    async onSubmit(body) {
      await api.requestJson({ method: 'POST', path: '/auth/request-password-reset', body });
      onContinue(body.email);
    },
  });
  return (
    <>
      <Text color="textSecondary">{t('accounts.reset.requestText')}</Text>
      <form.Field name="email">
        {(field) => <EmailField label={t('accounts.email')} {...bindField(field)} />}
      </form.Field>
      <Button label={t('accounts.reset.sendCode')} onPress={controller.submit} />
      <Button variant="link" label={t('accounts.reset.haveCode')} onPress={() => onContinue(form.state.values.email)} />
    </>
  );
}

function NewPasswordForm({ email, onRestart }: { email: string; onRestart(): void }): ReactElement {
  const t = useTranslate();
  const { form, controller } = useSchemaForm({
    defaultValues: { email, code: '', password: '' },
    schema: passwordResetInputSchema,
    onSubmit: useAuthentication('/auth/reset-password'),
  });
  return (
    <>
      <Text color="textSecondary">{t('accounts.reset.codeText', { minutes: RESET_CODE_VALIDITY_MINUTES })}</Text>
      <form.Field name="email">
        {(field) => <EmailField label={t('accounts.email')} {...bindField(field)} />}
      </form.Field>
      <form.Field name="code">
        {(field) => (
          <TextField
            label={t('accounts.reset.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <PasswordField
            label={t('accounts.reset.newPassword')}
            hint={t('accounts.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            {...bindField(field)}
          />
        )}
      </form.Field>
      <Button label={t('accounts.reset.submit')} onPress={controller.submit} />
      <Button variant="link" label={t('accounts.reset.requestAgain')} onPress={onRestart} />
    </>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const t = useTranslate();
  const lastEmail = useAccount((account) => account.email);
  const [{ email, hasCode }, setStep] = useState({ email: lastEmail, hasCode: false });
  return (
    <Screen title={t('accounts.reset.title')}>
      {hasCode ? (
        <NewPasswordForm email={email} onRestart={() => setStep({ email, hasCode: false })} />
      ) : (
        <CodeRequestForm email={email} onContinue={(enteredEmail) => setStep({ email: enteredEmail, hasCode: true })} />
      )}
    </Screen>
  );
}
