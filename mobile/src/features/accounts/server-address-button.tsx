import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { serverUrlSchema } from '@plant-safety/domain/plants/plant-schema';
import { createIssueOptions } from '@plant-safety/domain/records/field-schemas';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { createApiClient } from '../../api/api-client';
import { useServices } from '../../services/services-context';
import { useAccount, useTranslate } from '../../session/use-account';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { touchTarget } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { InviteScanButton } from '../plants/invite-scan-button';

const addressSchema = z.object({
  serverUrl: z
    .string()
    .trim()
    .overwrite((address) => (address.includes('://') ? address : `https://${address}`).replace(/\/+$/, ''))
    .refine(
      (url) => serverUrlSchema.safeParse(url).success,
      createIssueOptions('invalid_server_url', 'expected an HTTP URL'),
    ),
  inviteCode: z.string(),
});

function ServerAddressSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useTranslate();
  const { fetch } = useServices();
  const { serverUrl, inviteCode, updateAccount } = useAccount((account) => account);
  const { form, controller } = useSchemaForm({
    defaultValues: { serverUrl, inviteCode },
    schema: addressSchema,
    async onSubmit(input) {
      try {
        await createApiClient({ fetch, serverUrl: input.serverUrl }).requestJson({ path: '/health' });
      } catch (error) {
        throw new ValidationError('server_unreachable', String(error), 'serverUrl');
      }
      await updateAccount(input);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('accounts.server.title')}
      submitLabel={t('common.save')}
      controller={controller}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('accounts.server.text')}</Text>
      <form.Field name="serverUrl">
        {(field) => (
          <TextField
            label={t('accounts.server.title')}
            placeholder="safety.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <InviteScanButton
        onScan={(invite) => {
          form.setFieldValue('serverUrl', invite.serverUrl);
          form.setFieldValue('inviteCode', invite.inviteCode);
        }}
      />
    </FormSheet>
  );
}

export function ServerAddressButton(): ReactElement {
  const t = useTranslate();
  const serverUrl = useAccount((account) => account.serverUrl);
  const [isOpen, setIsOpen] = useState(serverUrl === '');
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)}>
        <Row justify="center" style={{ minHeight: touchTarget.minimum }}>
          <Icon icon={Server} />
          <Text variant="secondary" numberOfLines={1}>
            {serverUrl.replace('https://', '') || t('accounts.server.notSet')}
          </Text>
          <Text variant="label" color="brand" style={{ flexShrink: 0 }}>
            {t('accounts.server.change')}
          </Text>
        </Row>
      </Touchable>
      {isOpen && <ServerAddressSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
