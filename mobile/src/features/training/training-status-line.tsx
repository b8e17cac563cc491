import { hasValidPass, isTrainingOverdue, type TrainingStatus } from '@plant-safety/domain/training/training-status';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { StatusLine } from '../../ui/records/status-line';
import { TrainingStateBadge } from './training-badges';

export function useDeadlineText(status: TrainingStatus | undefined): string | undefined {
  const t = useTranslate();
  const { formatDate, formatDueDay } = useTimeFormatter();
  if (!status?.dueOn) return undefined;
  if (hasValidPass(status)) return t('training.validUntil', { date: formatDate(status.dueOn) });
  if (status.state === 'expired') return t('training.expiredOn', { date: formatDate(status.dueOn) });
  return formatDueDay(status.dueOn);
}

export function TrainingStatusLine({ status }: { status: TrainingStatus }): ReactElement {
  return (
    <StatusLine detail={useDeadlineText(status)} isUrgent={isTrainingOverdue(status)}>
      <TrainingStateBadge state={status.state} />
    </StatusLine>
  );
}
