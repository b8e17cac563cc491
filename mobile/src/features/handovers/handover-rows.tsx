import type { Handover } from '@plant-safety/domain/handovers/handover-schema';
import { countSummaryItems } from '@plant-safety/domain/handovers/handover-summary';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Badge } from '../../ui/badge';
import { IconTile, type IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { StatusLine } from '../../ui/records/status-line';
import { joinFacts } from '../../ui/text';

const SHIFT_ICONS: Record<Handover['shiftKind'], IconComponent> = { day: Sun, evening: Sunset, night: Moon };

export function HandoverStateBadge({ state }: Pick<Handover, 'state'>): ReactElement {
  const t = useTranslate();
  return <Badge tone={state === 'accepted' ? 'success' : 'warning'} label={t(`handovers.states.${state}`)} />;
}

export function HandoverRow({ handover }: { handover: Handover }): ReactElement {
  const t = useTranslate();
  const { formatShortDateTime } = useTimeFormatter();
  const area = useStoredRecord('area', handover.areaId);
  const author = useStoredRecord('user', handover.authorId);
  const itemCount = countSummaryItems(handover.summary);
  return (
    <ListRow
      title={area?.name ?? t('handovers.handover')}
      subtitle={joinFacts(
        t(`plants.shifts.${handover.shiftKind}`),
        author?.name,
        itemCount > 0 && t('handovers.itemCount', { count: itemCount }),
      )}
      leading={<IconTile icon={SHIFT_ICONS[handover.shiftKind]} />}
      hasChevron={false}
      onPress={() => openRecord('handover', handover.id)}
    >
      <StatusLine detail={formatShortDateTime(handover.createdAt)}>
        <HandoverStateBadge state={handover.state} />
      </StatusLine>
    </ListRow>
  );
}
