import { parseInviteLink, type Invite } from '@plant-safety/domain/plants/invite-link';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { CodeScanner } from '../../ui/camera/code-scanner';
import { playHaptic } from '../../ui/haptics';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheets/sheet';
import { spacing } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';

export function InviteScanButton({ onScan }: { onScan(invite: Invite): void }): ReactElement {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);

  function handleScan(text: string): void {
    const invite = parseInviteLink(text);
    playHaptic(invite ? 'success' : 'error');
    if (!invite) return showErrorToast(t('plants.invite.notAnInvite'));
    setIsOpen(false);
    onScan(invite);
  }

  return (
    <>
      <Button variant="secondary" icon={ScanLine} label={t('plants.invite.scan')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('plants.invite.scan')} isScrollable={false} onClose={() => setIsOpen(false)}>
          <Column fill style={{ paddingHorizontal: spacing.lg }}>
            <CodeScanner onScan={handleScan} />
          </Column>
        </Sheet>
      )}
    </>
  );
}
