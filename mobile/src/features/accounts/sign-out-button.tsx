import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { useOutboxCounts } from '../outbox/use-outbox-counts';
import { useSignOut } from './use-sign-out';

export function SignOutButton(): ReactElement {
  const t = useTranslate();
  const signOut = useSignOut();
  const { pendingCount, rejectedCount } = useOutboxCounts();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = pendingCount + rejectedCount;
  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('accounts.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('accounts.signOut.title')}
          text={unsentCount > 0 ? t('accounts.signOut.unsent', { count: unsentCount }) : t('accounts.signOut.text')}
          confirmLabel={t('accounts.signOut.action')}
          isDestructive={unsentCount > 0}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
