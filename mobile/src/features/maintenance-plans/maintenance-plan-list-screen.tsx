import { canEditMaintenancePlans } from '@plant-safety/domain/maintenance-plans/maintenance-plan-permissions';
import {
  compareNextDueDates,
  getOrderCreationDate,
} from '@plant-safety/domain/maintenance-plans/maintenance-plan-schedule';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useRecordTable } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import { openMaintenancePlanForm } from './maintenance-plan-navigation';
import { MaintenancePlanRow } from './maintenance-plan-rows';

export function MaintenancePlanListScreen(): ReactElement {
  const t = useTranslate();
  const { today } = useTimeFormatter();
  const canEdit = canEditMaintenancePlans(useCurrentUser());
  const equipmentTable = useRecordTable('equipment');
  return (
    <RecordListScreen
      title={t('maintenancePlans.title')}
      recordType="maintenance_plan"
      views={[
        { key: 'all', label: t('common.all'), matches: () => true },
        { key: 'due', label: t('maintenancePlans.list.due'), matches: (plan) => getOrderCreationDate(plan) <= today },
        {
          key: 'statutory',
          label: t('maintenancePlans.kinds.statutory'),
          matches: (plan) => plan.kind === 'statutory',
        },
      ]}
      compareRecords={compareNextDueDates}
      searchPlaceholder={t('maintenancePlans.list.searchPlaceholder')}
      getSearchTexts={(plan) => [plan.title, equipmentTable.get(plan.equipmentId)?.tag]}
      getAreaId={(plan) => equipmentTable.get(plan.equipmentId)?.areaId}
      renderRow={(plan) => <MaintenancePlanRow plan={plan} />}
      emptyIcon={RECORD_ICONS.maintenance_plan}
      emptyText={t('maintenancePlans.list.emptyText')}
      createAction={canEdit && { label: t('maintenancePlans.add'), onPress: () => openMaintenancePlanForm() }}
    />
  );
}
