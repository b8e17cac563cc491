import { canEditEquipment } from '@plant-safety/domain/equipment/equipment-permissions';
import { EQUIPMENT_STATUSES, type Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import { router } from 'expo-router';
import Cog from 'lucide-react-native/icons/cog';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import type { ListView } from '../../ui/records/use-record-list';
import { useImportAction } from '../imports/use-import-action';
import { EquipmentRow } from './equipment-rows';
import { compareTags } from './use-equipment';

export function EquipmentListScreen(): ReactElement {
  const t = useTranslate();
  const canEdit = canEditEquipment(useCurrentUser());
  const importAction = useImportAction('equipment');
  const statusViews = EQUIPMENT_STATUSES.map((status): ListView<Equipment> => ({
    key: status,
    label: t(`equipment.statuses.${status}`),
    matches: (equipment) => equipment.archivedAt === null && equipment.status === status,
  }));
  return (
    <RecordListScreen
      title={t('equipment.title')}
      recordType="equipment"
      views={[
        { key: 'all', label: t('common.all'), matches: (equipment) => equipment.archivedAt === null },
        ...statusViews,
        { key: 'archived', label: t('common.archived'), matches: (equipment) => equipment.archivedAt !== null },
      ]}
      compareRecords={compareTags}
      searchPlaceholder={t('equipment.searchPlaceholder')}
      getSearchTexts={(equipment) => [equipment.tag, equipment.name]}
      getAreaId={(equipment) => equipment.areaId}
      renderRow={(equipment) => <EquipmentRow equipment={equipment} />}
      emptyIcon={Cog}
      emptyText={t('equipment.emptyText')}
      createAction={canEdit && { label: t('equipment.add'), onPress: () => router.push('/equipment/new') }}
      emptyAction={importAction}
      menuItems={[importAction]}
    />
  );
}
