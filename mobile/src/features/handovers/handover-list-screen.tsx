import { compareNewestFirst } from '@plant-safety/domain/time/instant';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useRecordTable } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import { HandoverRow } from './handover-rows';

export function HandoverListScreen(): ReactElement {
  const t = useTranslate();
  const areas = useRecordTable('area');
  const { formatDay } = useTimeFormatter();
  return (
    <RecordListScreen
      title={t('handovers.title')}
      recordType="handover"
      views={[
        { key: 'all', label: t('common.all'), matches: () => true, historyQuery: {} },
        {
          key: 'awaiting',
          label: t('handovers.states.awaiting_acceptance'),
          matches: ({ state }) => state === 'awaiting_acceptance',
        },
      ]}
      compareRecords={compareNewestFirst}
      searchPlaceholder={t('handovers.searchPlaceholder')}
      getSearchTexts={({ areaId, note }) => [areas.get(areaId)?.name, note]}
      getAreaId={({ areaId }) => areaId}
      getTime={({ createdAt }) => createdAt}
      getSectionTitle={({ createdAt }) => formatDay(createdAt)}
      renderRow={(handover) => <HandoverRow handover={handover} />}
      emptyIcon={RECORD_ICONS.handover}
      emptyText={t('handovers.emptyText')}
      createAction={{ label: t('handovers.add'), onPress: () => router.push('/handovers/new') }}
    />
  );
}
