import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { usePushRegistration, usePushState } from './use-push';

/** Asks for the permission, or opens the system settings when the app can no longer ask. */
export function PushPermissionButton(): ReactElement {
  const t = useTranslate();
  const { openSystemSettings } = useServices();
  const registration = usePushRegistration();
  const { permission } = usePushState();
  if (permission === 'denied') return <Button compact label={t('common.openSettings')} onPress={openSystemSettings} />;
  return <Button compact label={t('push.turnOn')} onPress={() => registration.requestPermission()} />;
}
