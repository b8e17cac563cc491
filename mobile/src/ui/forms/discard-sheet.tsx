import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { ConfirmSheet } from '../sheets/confirm-sheet';

export function DiscardSheet(props: { onConfirm(): void; onClose(): void }): ReactElement {
  const t = useTranslate();
  return (
    <ConfirmSheet
      title={t('common.unsaved.title')}
      text={t('common.unsaved.text')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.unsaved.keepEditing')}
      isDestructive
      {...props}
    />
  );
}
