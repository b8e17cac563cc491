import { isHazardOpen } from '@plant-safety/domain/hazards/hazard-status';
import { compareNewestFirst } from '@plant-safety/domain/time/instant';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useRecordTable } from '../../session/use-records';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import { openHazardForm } from './hazard-navigation';
import { HazardRow } from './hazard-rows';

export function HazardListScreen(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const equipmentTable = useRecordTable('equipment');
  return (
    <RecordListScreen
      title={t('hazards.title')}
      recordType="hazard"
      views={[
        { key: 'open', label: t('hazards.list.open'), matches: isHazardOpen },
        {
          key: 'mine',
          label: t('common.mine'),
          matches: (hazard) => isHazardOpen(hazard) && [hazard.assigneeId, hazard.reporterId].includes(user.id),
        },
        {
          key: 'major',
          label: t('hazards.grades.major'),
          matches: (hazard) => isHazardOpen(hazard) && hazard.grade === 'major',
        },
        {
          key: 'closed',
          label: t('hazards.states.closed'),
          matches: (hazard) => !isHazardOpen(hazard),
          historyQuery: { state: 'closed,rejected' },
        },
      ]}
      compareRecords={compareNewestFirst}
      searchPlaceholder={t('hazards.list.searchPlaceholder')}
      getSearchTexts={({ number, title, description, equipmentId }) => [
        number,
        title,
        description,
        equipmentId && equipmentTable.get(equipmentId)?.tag,
      ]}
      getAreaId={(hazard) => hazard.areaId}
      getTime={(hazard) => hazard.createdAt}
      renderRow={(hazard) => <HazardRow hazard={hazard} />}
      emptyIcon={TriangleAlert}
      emptyText={t('hazards.list.emptyText')}
      createAction={{ label: t('hazards.report'), onPress: () => openHazardForm() }}
    />
  );
}
