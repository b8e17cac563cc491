import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { getHazardDeadline, isHazardOpen } from '@plant-safety/domain/hazards/hazard-status';
import { getDurationMs, HOUR_MS } from '@plant-safety/domain/time/instant';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { BadgeLine } from '../../ui/records/badge-line';
import { RowThumbnail } from '../../ui/records/row-thumbnail';
import { SendStatusBadge } from '../../ui/records/send-status-badge';
import { StatusLine, type StatusDetail } from '../../ui/records/status-line';
import { LocationLine } from '../equipment/location-line';
import { HazardGradeBadge, HazardStateBadge } from './hazard-badges';

function useDeadlineDetail(hazard: Hazard): StatusDetail {
  const t = useTranslate();
  const { now, formatAge, formatDueDay, formatDuration } = useTimeFormatter();
  const deadline = hazard.number === null ? null : getHazardDeadline(hazard);
  if (deadline === null) return { detail: formatAge(hazard.history.at(-1)?.at ?? hazard.createdAt) };
  if (deadline < now) return { detail: t('common.overdue'), isUrgent: true };
  if (hazard.state !== 'reported') return { detail: formatDueDay(deadline) };
  const remainingMs = getDurationMs(now, deadline);
  const duration = formatDuration(remainingMs > HOUR_MS ? remainingMs - (remainingMs % HOUR_MS) : remainingMs);
  return { detail: t('hazards.list.assignWithin', { duration }), isUrgent: true };
}

export const HazardRow = memo(function HazardRow({ hazard }: { hazard: Hazard }): ReactElement {
  return (
    <ListRow
      title={hazard.title}
      leading={<RowThumbnail photoUrl={hazard.photoUrls[0]} icon={TriangleAlert} />}
      hasChevron={false}
      onPress={() => openRecord('hazard', hazard.id)}
    >
      <LocationLine equipmentId={hazard.equipmentId} areaId={hazard.areaId} />
      <StatusLine {...useDeadlineDetail(hazard)}>
        {hazard.grade === 'major' && <HazardGradeBadge grade="major" />}
        {hazard.number !== null && <HazardStateBadge state={hazard.state} />}
        <SendStatusBadge recordId={hazard.id} />
      </StatusLine>
    </ListRow>
  );
});

/** Links to the hazard from another record's detail screen. */
export function HazardLinkRow({ hazard }: { hazard: Hazard }): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      title={hazard.title}
      leading={<IconTile icon={TriangleAlert} tone={isHazardOpen(hazard) ? 'danger' : 'neutral'} />}
      onPress={() => openRecord('hazard', hazard.id)}
    >
      <BadgeLine text={hazard.number ?? t('hazards.hazard')}>
        {hazard.grade === 'major' && <HazardGradeBadge grade="major" />}
        <HazardStateBadge state={hazard.state} />
      </BadgeLine>
    </ListRow>
  );
}
