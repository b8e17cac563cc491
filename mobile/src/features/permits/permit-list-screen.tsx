import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import {
  getEffectiveState,
  isPermitOpen,
  listCrewIds,
  needsCloseOut,
  STARTED_STATES,
} from '@plant-safety/domain/permits/permit-status';
import { compareNewestFirst } from '@plant-safety/domain/time/instant';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useCurrentUser, useRecordTable } from '../../session/use-records';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import { openPermitForm } from './permit-navigation';
import { PermitRow } from './permit-rows';
import { usePermitsAwaitingMe } from './use-permits';

export function PermitListScreen(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const now = useNow();
  const equipmentTable = useRecordTable('equipment');
  const awaitingPermits = usePermitsAwaitingMe();

  function compareOpenFirst(first: Permit, second: Permit): number {
    return Number(isPermitOpen(second, now)) - Number(isPermitOpen(first, now)) || compareNewestFirst(first, second);
  }

  return (
    <RecordListScreen
      title={t('permits.title')}
      recordType="permit"
      views={[
        { key: 'all', label: t('common.all'), matches: () => true, historyQuery: {} },
        { key: 'awaiting', label: t('permits.list.awaiting'), matches: (permit) => awaitingPermits.includes(permit) },
        {
          key: 'mine',
          label: t('common.mine'),
          matches: (permit) => isPermitOpen(permit, now) && listCrewIds(permit).includes(user.id),
        },
        {
          key: 'active',
          label: t('permits.list.active'),
          matches: (permit) => STARTED_STATES.includes(getEffectiveState(permit, now)),
        },
        { key: 'close_out', label: t('permits.list.closeOut'), matches: (permit) => needsCloseOut(permit, now) },
      ]}
      compareRecords={compareOpenFirst}
      searchPlaceholder={t('permits.list.searchPlaceholder')}
      getSearchTexts={({ number, description, location, equipmentId }) => [
        number,
        description,
        location,
        equipmentId && equipmentTable.get(equipmentId)?.tag,
      ]}
      getAreaId={(permit) => permit.areaId}
      getTime={(permit) => permit.createdAt}
      renderRow={(permit) => <PermitRow permit={permit} />}
      emptyIcon={RECORD_ICONS.permit}
      emptyText={t('permits.list.emptyText')}
      createAction={{ label: t('permits.request'), onPress: () => openPermitForm() }}
    />
  );
}
