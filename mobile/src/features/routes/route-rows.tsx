import { isRouteActive } from '@plant-safety/domain/routes/route-schedule';
import type { Checkpoint, Route } from '@plant-safety/domain/routes/route-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { Badge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { BadgeLine } from '../../ui/records/badge-line';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { joinFacts, Text } from '../../ui/text';
import { formatCheckpointRule, formatSchedule } from './route-text';

export function RouteStateBadge({ route }: { route: Route }): ReactElement {
  const t = useTranslate();
  if (route.archivedAt) return <Badge label={t('common.archived')} />;
  return route.paused ? (
    <Badge tone="warning" label={t('routes.paused')} />
  ) : (
    <Badge tone="success" label={t('routes.active')} />
  );
}

export function RouteRow({ route }: { route: Route }): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      title={route.name}
      leading={<IconTile icon={RECORD_ICONS.route} />}
      hasChevron={false}
      onPress={() => openRecord('route', route.id)}
    >
      <BadgeLine
        text={joinFacts(formatSchedule(route, t), t('routes.checkpointCount', { count: route.checkpoints.length }))}
      >
        {!isRouteActive(route) && <RouteStateBadge route={route} />}
      </BadgeLine>
    </ListRow>
  );
}

export function CheckpointRow({
  checkpoint,
  index,
  onPress,
}: {
  checkpoint: Checkpoint;
  index: number;
  onPress?(): void;
}): ReactElement {
  const t = useTranslate();
  const equipment = useStoredRecord('equipment', checkpoint.equipmentId);
  return (
    <ListRow
      title={checkpoint.name}
      subtitle={joinFacts(equipment?.tag, formatCheckpointRule(checkpoint, t))}
      leading={
        <Text variant="label" color="textSecondary" style={{ minWidth: 16 }}>
          {index + 1}
        </Text>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
