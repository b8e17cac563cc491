import type { Invite } from '@plant-safety/domain/plants/invite-link';
import { joinInputSchema, plantInputSchema } from '@plant-safety/domain/plants/plant-schema';
import type { User } from '@plant-safety/domain/users/user-schema';
import { useState, type ReactElement } from 'react';
import { ApiError } from '../../api/api-errors';
import { useServices } from '../../services/services-context';
import { useAccount, useAccountApi, useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/forms/choice-field';
import { bindField } from '../../ui/forms/field-frame';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { Screen } from '../../ui/screens/screen';
import { showErrorToast } from '../../ui/toast';
import { useSignOut } from '../accounts/use-sign-out';
import { WelcomeHeading } from '../accounts/welcome-heading';
import { InviteScanButton } from './invite-scan-button';
import { TimeZoneField } from './time-zone-field';

/** Returns a function that creates or joins a plant and then opens it. */
function useMembershipRequest(path: string): (body: object) => Promise<void> {
  const api = useAccountApi();
  const { session, updateAccount } = useAccount((account) => account);
  return async (body) => {
    try {
      await api.requestJson({ method: 'POST', path, body });
    } catch (error) {
      const errorCode = error instanceof ApiError ? error.code : null;
      if (errorCode === 'no_session') return updateAccount({ session: null, isSessionExpired: true });
      // The user is already a member after a lost response, or after joining on another phone.
      if (errorCode !== 'already_member') throw error;
    }
    const { plantId } = await api.requestJson<User>({ path: '/me' });
    await updateAccount({ session: session && { ...session, plantId }, inviteCode: '' });
  };
}

function JoinForm(): ReactElement {
  const t = useTranslate();
  const { serverUrl, inviteCode } = useAccount((account) => account);
  const { form, controller } = useSchemaForm({
    defaultValues: { inviteCode },
    schema: joinInputSchema,
    fieldsByErrorCode: { invalid_invite_code: 'inviteCode', invite_expired: 'inviteCode' },
    onSubmit: useMembershipRequest('/plants/join'),
  });

  function acceptInvite(invite: Invite): void {
    if (invite.serverUrl === serverUrl) form.setFieldValue('inviteCode', invite.inviteCode);
    else showErrorToast(t('plants.invite.otherServer'));
  }

  return (
    <>
      <form.Field name="inviteCode">
        {(field) => (
          <TextField
            label={t('plants.invite.code')}
            autoCapitalize="characters"
            autoCorrect={false}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <Button label={t('plants.onboarding.join')} onPress={controller.submit} />
      <InviteScanButton onScan={acceptInvite} />
    </>
  );
}

function CreateForm(): ReactElement {
  const t = useTranslate();
  const { deviceTimeZone } = useServices();
  const { form, controller } = useSchemaForm({
    defaultValues: { name: '', timeZone: deviceTimeZone },
    schema: plantInputSchema,
    onSubmit: useMembershipRequest('/plants'),
  });
  return (
    <>
      <form.Field name="name">{(field) => <TextField label={t('plants.name')} {...bindField(field)} />}</form.Field>
      <form.Field name="timeZone">{(field) => <TimeZoneField {...bindField(field)} />}</form.Field>
      <Button label={t('plants.onboarding.create')} onPress={controller.submit} />
    </>
  );
}

export function JoinPlantScreen(): ReactElement {
  const t = useTranslate();
  const signOut = useSignOut();
  const [isCreating, setIsCreating] = useState(false);
  const modeOptions = [
    { value: false, label: t('plants.onboarding.joinMode') },
    { value: true, label: t('plants.onboarding.createMode') },
  ];
  return (
    <Screen title={t('plants.onboarding.title')} headerKind="none">
      <WelcomeHeading title={t('plants.onboarding.title')} text={t('plants.onboarding.text')} />
      <ChoiceField
        label={t('plants.onboarding.mode')}
        options={modeOptions}
        value={isCreating}
        onChange={setIsCreating}
      />
      {isCreating ? <CreateForm /> : <JoinForm />}
      <Button variant="link" label={t('accounts.signOut.action')} onPress={signOut} />
    </Screen>
  );
}
