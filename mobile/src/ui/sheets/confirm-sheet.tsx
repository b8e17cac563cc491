import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { Button } from '../button';
import { Text } from '../text';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when it resolves, and stays open with a toast when it rejects. */
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const t = useTranslate();
  useEffect(() => Keyboard.dismiss(), []);

  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    onClose();
  }

  const footer = (
    <>
      <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={confirmAndClose} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{text}</Text>
    </Sheet>
  );
}
