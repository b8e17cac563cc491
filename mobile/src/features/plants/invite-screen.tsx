import { formatInviteLink } from '@plant-safety/domain/plants/invite-link';
import { invitationInputSchema } from '@plant-safety/domain/plants/plant-schema';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useAccount, useTranslate } from '../../session/use-account';
import { usePlant } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { EmailField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { QrCode } from '../../ui/qr-code';
import { Screen } from '../../ui/screens/screen';
import { NotAllowedState } from '../../ui/states/error-state';
import { Text } from '../../ui/text';
import { monospaceFont } from '../../ui/theme';
import { showSuccessToast } from '../../ui/toast';

function InvitationSheet({ serverUrl, onClose }: { serverUrl: string; onClose(): void }): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();
  const { form, controller } = useSchemaForm({
    defaultValues: { email: '', serverUrl },
    schema: invitationInputSchema,
    fieldsByErrorCode: { mail_failed: 'email' },
    async onSubmit(body) {
      await runOnlineCommand({ path: '/plants/send-invite', body });
      onClose();
      showSuccessToast(t('plants.invite.sent'));
    },
  });
  return (
    <FormSheet
      title={t('plants.invite.sendByEmail')}
      submitLabel={t('plants.invite.send')}
      controller={controller}
      onClose={onClose}
    >
      <form.Field name="email">
        {(field) => <EmailField label={t('accounts.email')} autoComplete="off" {...bindField(field)} />}
      </form.Field>
    </FormSheet>
  );
}

function InviteContent({ inviteCode, expiresAt }: { inviteCode: string; expiresAt: string }): ReactElement {
  const t = useTranslate();
  const serverUrl = useAccount((account) => account.serverUrl);
  const { runOnlineCommand } = useSession();
  const { now, formatShortDateTime } = useTimeFormatter();
  const [isMailing, setIsMailing] = useState(false);
  const isExpired = expiresAt < now;

  async function renewInvite(): Promise<void> {
    await runOnlineCommand({ path: '/plants/renew-invite' });
    showSuccessToast(t('plants.invite.renewed'));
  }

  return (
    <>
      <Card style={{ alignItems: 'center' }}>
        {!isExpired && <QrCode label={t('plants.invite.code')} text={formatInviteLink({ serverUrl, inviteCode })} />}
        <Text
          variant="largeTitle"
          selectable
          style={{ fontFamily: monospaceFont }}
        >{`${inviteCode.slice(0, 5)}-${inviteCode.slice(5)}`}</Text>
        <Badge
          tone={isExpired ? 'danger' : 'success'}
          label={
            isExpired
              ? t('plants.invite.expired')
              : t('plants.invite.validUntil', { time: formatShortDateTime(expiresAt) })
          }
        />
        <Text variant="secondary" align="center">
          {t('plants.invite.text')}
        </Text>
      </Card>
      {!isExpired && <Button icon={Mail} label={t('plants.invite.sendByEmail')} onPress={() => setIsMailing(true)} />}
      <Button
        variant={isExpired ? 'primary' : 'secondary'}
        icon={RefreshCw}
        label={t('plants.invite.renew')}
        onPress={renewInvite}
      />
      {isMailing && <InvitationSheet serverUrl={serverUrl} onClose={() => setIsMailing(false)} />}
    </>
  );
}

export function InviteScreen(): ReactElement {
  const t = useTranslate();
  const { inviteCode, inviteExpiresAt } = usePlant();
  return (
    <Screen title={t('plants.invite.title')}>
      {inviteCode && inviteExpiresAt ? (
        <InviteContent inviteCode={inviteCode} expiresAt={inviteExpiresAt} />
      ) : (
        <NotAllowedState />
      )}
    </Screen>
  );
}
