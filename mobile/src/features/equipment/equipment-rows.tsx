import type { Equipment, EquipmentStatus } from '@plant-safety/domain/equipment/equipment-schema';
import Cog from 'lucide-react-native/icons/cog';
import { memo, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { Badge, TagBadge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import type { Tone } from '../../ui/theme';
import { LocationLine } from './location-line';

const STATUS_TONES: Record<EquipmentStatus, Tone> = { running: 'success', stopped: 'neutral', under_repair: 'warning' };

export function EquipmentStatusBadge({ equipment }: { equipment: Equipment }): ReactElement {
  const t = useTranslate();
  if (equipment.archivedAt) return <Badge label={t('common.archived')} />;
  return <Badge tone={STATUS_TONES[equipment.status]} label={t(`equipment.statuses.${equipment.status}`)} />;
}

export const EquipmentRow = memo(function EquipmentRow({ equipment }: { equipment: Equipment }): ReactElement {
  return (
    <ListRow
      title={equipment.name}
      trailing={<EquipmentStatusBadge equipment={equipment} />}
      hasChevron={false}
      onPress={() => openRecord('equipment', equipment.id)}
    >
      <LocationLine equipmentId={equipment.id} />
    </ListRow>
  );
});

/** Links to the equipment from another record's detail screen. */
export function EquipmentLinkRow({
  equipmentId,
  hasStatus,
}: {
  equipmentId: string;
  hasStatus?: boolean;
}): ReactElement | null {
  const equipment = useStoredRecord('equipment', equipmentId);
  if (!equipment) return null;
  return (
    <ListRow
      title={equipment.name}
      subtitle={hasStatus ? null : equipment.tag}
      leading={<IconTile icon={Cog} />}
      onPress={() => openRecord('equipment', equipmentId)}
    >
      {hasStatus && (
        <Row wrap>
          <TagBadge tag={equipment.tag} />
          <EquipmentStatusBadge equipment={equipment} />
        </Row>
      )}
    </ListRow>
  );
}
