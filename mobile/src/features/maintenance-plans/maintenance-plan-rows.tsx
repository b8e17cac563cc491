import type {
  MaintenancePlan,
  MaintenancePlanKind,
} from '@plant-safety/domain/maintenance-plans/maintenance-plan-schema';
import Scale from 'lucide-react-native/icons/scale';
import { memo, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Badge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { StatusLine, type StatusDetail } from '../../ui/records/status-line';
import { joinFacts } from '../../ui/text';
import { LocationLine } from '../equipment/location-line';
import { formatInterval } from './maintenance-plan-text';

export function MaintenancePlanKindBadge({ kind }: { kind: MaintenancePlanKind }): ReactElement {
  const label = useTranslate()(`maintenancePlans.kinds.${kind}`);
  return kind === 'statutory' ? <Badge tone="brand" icon={Scale} label={label} /> : <Badge label={label} />;
}

function useDueDetail(plan: MaintenancePlan): StatusDetail {
  const t = useTranslate();
  const { today, formatDueDay } = useTimeFormatter();
  if (plan.archivedAt !== null) return { detail: t('common.archived') };
  return plan.nextDueOn < today
    ? { detail: t('common.overdue'), isUrgent: true }
    : { detail: formatDueDay(plan.nextDueOn) };
}

export const MaintenancePlanRow = memo(function MaintenancePlanRow({ plan }: { plan: MaintenancePlan }): ReactElement {
  const t = useTranslate();
  return (
    <ListRow title={plan.title} hasChevron={false} onPress={() => openRecord('maintenance_plan', plan.id)}>
      <LocationLine equipmentId={plan.equipmentId} />
      <StatusLine {...useDueDetail(plan)}>
        {plan.kind === 'statutory' && <MaintenancePlanKindBadge kind="statutory" />}
        <Badge label={formatInterval(plan.intervalDays, t)} />
      </StatusLine>
    </ListRow>
  );
});

/** Links to the plan from another record's detail screen. */
export function MaintenancePlanLinkRow({ plan }: { plan: MaintenancePlan }): ReactElement {
  const t = useTranslate();
  const { detail, isUrgent } = useDueDetail(plan);
  const icon = plan.kind === 'statutory' ? Scale : RECORD_ICONS.maintenance_plan;
  return (
    <ListRow
      title={plan.title}
      subtitle={joinFacts(formatInterval(plan.intervalDays, t), detail)}
      leading={<IconTile icon={icon} tone={isUrgent ? 'danger' : 'neutral'} />}
      onPress={() => openRecord('maintenance_plan', plan.id)}
    />
  );
}
