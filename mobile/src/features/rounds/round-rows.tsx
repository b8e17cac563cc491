import type { Round } from '@plant-safety/domain/rounds/round-schema';
import { isRoundOpen } from '@plant-safety/domain/rounds/round-status';
import { memo, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useRecord } from '../../session/use-online-query';
import { useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { StatusLine } from '../../ui/records/status-line';
import { joinFacts } from '../../ui/text';
import { RoundBadges } from './round-badges';
import { openRoundRun } from './round-navigation';
import { useCanRunRound, useProgressText } from './use-rounds';

export const RoundRow = memo(function RoundRow({ round }: { round: Round }): ReactElement {
  const t = useTranslate();
  const { now, formatShortDateTime } = useTimeFormatter();
  const area = useStoredRecord('area', round.areaId);
  const assignee = useStoredRecord('user', round.assigneeId);
  const progressText = useProgressText(round);
  const isOpen = isRoundOpen(round, now);
  const canRun = useCanRunRound(round) && isOpen;
  return (
    <ListRow
      title={round.routeName}
      subtitle={joinFacts(area?.name, assignee?.name, round.state !== 'done' && progressText)}
      hasChevron={false}
      onPress={() => (canRun ? openRoundRun(round.id) : openRecord('round', round.id))}
    >
      <StatusLine
        detail={t('rounds.due', { time: formatShortDateTime(round.dueAt) })}
        isUrgent={isOpen && round.dueAt < now}
      >
        <RoundBadges round={round} now={now} />
      </StatusLine>
    </ListRow>
  );
});

/** Links to the round from another record's detail screen. */
export function RoundLinkRow({ roundId }: { roundId: string }): ReactElement {
  const t = useTranslate();
  const { formatDateTime } = useTimeFormatter();
  const { record: round } = useRecord('round', roundId);
  return (
    <ListRow
      title={round?.routeName ?? t('rounds.round')}
      subtitle={round && formatDateTime(round.startedAt ?? round.dueAt)}
      leading={<IconTile icon={RECORD_ICONS.round} />}
      onPress={() => openRecord('round', roundId)}
    />
  );
}
