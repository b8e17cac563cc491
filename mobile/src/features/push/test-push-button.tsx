import type { TestPush } from '@plant-safety/domain/push/push-schema';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import { Button } from '../../ui/button';
import { showErrorToast, showSuccessToast } from '../../ui/toast';
import { usePushRegistration, usePushState } from './use-push';

/** Sends a push through the server and its provider. Without remote push it shows a local notification. */
export function TestPushButton(): ReactElement {
  const t = useTranslate();
  const { push, generateId } = useServices();
  const { api, userId } = useSession();
  const registration = usePushRegistration();
  const { token, remoteStatus } = usePushState();

  function showLocalTest(): Promise<void> {
    return push.showNotification({
      title: t('push.test.title'),
      body: t('push.test.localBody'),
      urgent: false,
      data: { recordType: 'notification', recordId: generateId(), userId },
    });
  }

  async function sendTest(): Promise<void> {
    try {
      if (!token || remoteStatus !== 'registered') return await showLocalTest();
      const { result } = await api.requestJson<TestPush>({ method: 'POST', path: '/me/test-push', body: token });
      if (result === 'sent') showSuccessToast(t('push.test.results.sent'));
      else showErrorToast(t(`push.test.results.${result}`));
      if (result === 'invalid_token') await push.deleteToken();
    } finally {
      void registration.refresh();
    }
  }

  return <Button compact variant="tinted" label={t('push.test.action')} onPress={sendTest} />;
}
