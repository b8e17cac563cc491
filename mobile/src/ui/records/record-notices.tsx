import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Notice } from '../notice';

export function OverdueNotice({ deadlineText }: { deadlineText: string }): ReactElement {
  const t = useTranslate();
  return <Notice tone="danger" icon={ClockAlert} title={t('common.overdue')} text={deadlineText} />;
}

interface SentBackNoticeProps {
  title: string;
  history: { action: string; note: string | null }[];
}

/** Shows the verifier's reason while a failed verification is the last event of `history`. */
export function SentBackNotice({ title, history }: SentBackNoticeProps): ReactElement | null {
  const lastEvent = history.at(-1);
  if (lastEvent?.action !== 'verification_failed') return null;
  return <Notice tone="warning" icon={Undo2} title={title} text={lastEvent.note} />;
}
