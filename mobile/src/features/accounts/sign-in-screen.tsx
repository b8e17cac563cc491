import { loginInputSchema } from '@plant-safety/domain/accounts/account-schema';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useAccount, useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { bindField } from '../../ui/forms/field-frame';
import { EmailField, PasswordField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screens/screen';
import { ServerAddressButton } from './server-address-button';
import { useAuthentication } from './use-authentication';
import { WelcomeHeading } from './welcome-heading';

export function SignInScreen(): ReactElement {
  const t = useTranslate();
  const lastEmail = useAccount((account) => account.email);
  const isSessionExpired = useAccount((account) => account.isSessionExpired);
  const passwordRef = useRef<TextInput>(null);
  const { form, controller } = useSchemaForm({
    defaultValues: { email: lastEmail, password: '' },
    schema: loginInputSchema,
    fieldsByErrorCode: {
      invalid_credentials: 'password',
      account_deactivated: 'password',
      too_many_attempts: 'password',
      sign_in_unreachable: 'password',
    },
    onSubmit: useAuthentication('/auth/login'),
  });

  return (
    <Screen title={t('accounts.signIn.title')} headerKind="none">
      <WelcomeHeading title={t('accounts.signIn.title')} text={t('accounts.signIn.text')} />
      {isSessionExpired && (
        <Notice
          tone="info"
          icon={Info}
          title={t('accounts.signIn.expiredTitle')}
          text={t('accounts.signIn.expiredText')}
        />
      )}
      <form.Field name="email">
        {(field) => (
          <EmailField
            label={t('accounts.email')}
            enterKeyHint="next"
            onSubmitEditing={() => passwordRef.current?.focus()}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <PasswordField
            ref={passwordRef}
            label={t('accounts.password')}
            autoComplete="current-password"
            onSubmitEditing={() => void controller.submit()}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <Button label={t('accounts.signIn.submit')} isBusy={controller.isSubmitting} onPress={controller.submit} />
      <Button
        variant="link"
        label={t('accounts.signIn.forgotPassword')}
        onPress={() => router.push('/reset-password')}
      />
      <Column gap="xs" justify="flex-end" style={{ flexGrow: 1 }}>
        <Button variant="secondary" label={t('accounts.register.title')} onPress={() => router.push('/register')} />
        <ServerAddressButton />
      </Column>
    </Screen>
  );
}
