import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Notice } from '../notice';
import { DiscardSheet } from './discard-sheet';
import type { FormController } from './use-schema-form';

/** Says that the form opened with a stored draft, and offers to replace it with the default values. */
export function DraftNotice({
  controller: { draftStatus, resetValues },
}: {
  controller: FormController;
}): ReactElement | null {
  const t = useTranslate();
  const [isConfirming, setIsConfirming] = useState(false);
  if (draftStatus === 'none') return null;
  return (
    <>
      <Notice
        tone={draftStatus === 'stale' ? 'warning' : 'info'}
        icon={RotateCcw}
        title={t(`common.draft.${draftStatus}.title`)}
        text={t(`common.draft.${draftStatus}.text`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DiscardSheet onConfirm={resetValues} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
