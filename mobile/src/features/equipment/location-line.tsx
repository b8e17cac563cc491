import type { ReactElement } from 'react';
import { useStoredRecord } from '../../session/use-records';
import { TagBadge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** The equipment tag and area name of a list row. `areaId` defaults to the equipment's. */
export function LocationLine({ equipmentId, areaId }: { equipmentId: string | null; areaId?: string }): ReactElement {
  const equipment = useStoredRecord('equipment', equipmentId);
  const area = useStoredRecord('area', areaId ?? equipment?.areaId);
  return (
    <Row>
      {equipment && <TagBadge tag={equipment.tag} />}
      <Text variant="secondary" numberOfLines={1}>
        {area?.name}
      </Text>
    </Row>
  );
}
