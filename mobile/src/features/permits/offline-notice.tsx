import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { usePlantState } from '../../session/use-session';
import { Notice } from '../../ui/notice';

/** Explains, while the server is unreachable, that the next action needs it. */
export function OfflineNotice({ text }: { text?: string }): ReactElement | null {
  const t = useTranslate();
  if (usePlantState(({ isOnline }) => isOnline)) return null;
  return (
    <Notice
      tone="neutral"
      icon={CloudOff}
      title={t('common.needsConnection.title')}
      text={text ?? t('permits.actions.offline')}
    />
  );
}
