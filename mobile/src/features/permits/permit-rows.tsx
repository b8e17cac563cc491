import { isRetestDue } from '@plant-safety/domain/permits/gas-test-status';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import {
  EXPIRY_WARNING_MS,
  isPermitOpen,
  isPermitUnclosed,
  needsCloseOut,
} from '@plant-safety/domain/permits/permit-status';
import { getDurationMs, type Instant } from '@plant-safety/domain/time/instant';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Badge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { BadgeLine } from '../../ui/records/badge-line';
import { SendStatusBadge } from '../../ui/records/send-status-badge';
import { StatusLine, type StatusDetail } from '../../ui/records/status-line';
import { joinFacts } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { LocationLine } from '../equipment/location-line';
import { isWorkStopped, PERMIT_TYPE_ICONS, PermitStateBadge } from './permit-badges';
import { formatWindow } from './permit-text';
import { usePermitTime } from './use-permits';

/** The countdown of started work, or else the window. */
function useDeadlineDetail(permit: Permit, now: Instant): Required<StatusDetail> {
  const t = useTranslate();
  const timeFormatter = useTimeFormatter();
  if (needsCloseOut(permit, now)) return { detail: t('permits.list.closeOut'), isUrgent: true };
  if (!isPermitUnclosed(permit, now)) return { detail: formatWindow(permit, timeFormatter, t), isUrgent: false };
  if (isRetestDue(permit, now)) return { detail: t('permits.gasTest.due'), isUrgent: true };
  const remainingMs = getDurationMs(now, permit.endAt);
  const detail = t('permits.list.timeLeft', { duration: timeFormatter.formatDuration(remainingMs) });
  return { detail, isUrgent: remainingMs <= EXPIRY_WARNING_MS };
}

function getIconTone(permit: Permit, now: Instant): Tone {
  if (isWorkStopped(permit, now)) return 'danger';
  return isPermitOpen(permit, now) ? 'warning' : 'neutral';
}

function PermitIcon({ permit, now }: { permit: Permit; now: Instant }): ReactElement {
  return <IconTile icon={PERMIT_TYPE_ICONS[permit.type]} tone={getIconTone(permit, now)} />;
}

export const PermitRow = memo(function PermitRow({ permit }: { permit: Permit }): ReactElement {
  const t = useTranslate();
  const now = usePermitTime(permit);
  return (
    <ListRow
      title={permit.description}
      subtitle={joinFacts(t(`permits.types.${permit.type}`), permit.number)}
      leading={
        <View style={{ alignSelf: 'flex-start' }}>
          <PermitIcon permit={permit} now={now} />
        </View>
      }
      hasChevron={false}
      onPress={() => openRecord('permit', permit.id)}
    >
      <LocationLine equipmentId={permit.equipmentId} areaId={permit.areaId} />
      <StatusLine {...useDeadlineDetail(permit, now)}>
        <PermitStateBadge permit={permit} now={now} />
        <SendStatusBadge recordId={permit.id} />
      </StatusLine>
    </ListRow>
  );
});

/** Links to the permit from another record's detail screen. */
export function PermitLinkRow({ permit }: { permit: Permit }): ReactElement {
  const t = useTranslate();
  const now = usePermitTime(permit);
  return (
    <ListRow
      title={permit.description}
      leading={<PermitIcon permit={permit} now={now} />}
      onPress={() => openRecord('permit', permit.id)}
    >
      <BadgeLine text={joinFacts(t(`permits.types.${permit.type}`), permit.number)}>
        <PermitStateBadge permit={permit} now={now} />
      </BadgeLine>
    </ListRow>
  );
}

/** The compact row of started work. */
export function ActiveWorkRow({ permit }: { permit: Permit }): ReactElement {
  const t = useTranslate();
  const now = usePermitTime(permit);
  const area = useStoredRecord('area', permit.areaId);
  const { detail, isUrgent } = useDeadlineDetail(permit, now);
  return (
    <ListRow
      title={permit.description}
      subtitle={joinFacts(t(`permits.types.${permit.type}`), area?.name)}
      leading={<PermitIcon permit={permit} now={now} />}
      trailing={
        isWorkStopped(permit, now) ? (
          <PermitStateBadge permit={permit} now={now} />
        ) : (
          <Badge tone={isUrgent ? 'warning' : 'neutral'} label={detail} />
        )
      }
      hasChevron={false}
      onPress={() => openRecord('permit', permit.id)}
    />
  );
}
