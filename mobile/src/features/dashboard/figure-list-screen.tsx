import { canReadDashboard } from '@plant-safety/domain/dashboard/dashboard-permissions';
import {
  figureSelectionSchema,
  type FigureCounts,
  type FigureItem,
  type FigureSelection,
} from '@plant-safety/domain/dashboard/dashboard-schema';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useOnlineList, useOnlineQuery } from '../../session/use-online-query';
import { useSession } from '../../session/use-session';
import { CardList } from '../../ui/card-list';
import { ChipBar } from '../../ui/chips';
import { ListToolbar } from '../../ui/list-toolbar';
import { OnlineListFooter, OnlineListPlaceholder } from '../../ui/records/online-list-states';
import { RoleGuard } from '../../ui/screens/role-guard';
import { Screen } from '../../ui/screens/screen';
import { EmptyState } from '../../ui/states/empty-state';
import { Text } from '../../ui/text';
import { LocationLine } from '../equipment/location-line';
import { RecordRow } from '../search/record-row';
import { NotFoundScreen } from '../shell/not-found-screen';
import { getFigureGroup } from './figure-groups';

const COUNTS_PATH = '/dashboard/counts';
const RECORDS_PATH = '/dashboard/records';

function FigureList({ figure: initialFigure, areaId, equipmentId }: FigureSelection): ReactElement {
  const t = useTranslate();
  const { queryClient } = useSession();
  const [figure, setFigure] = useState(initialFigure);
  const group = getFigureGroup(figure);
  const { data: counts } = useOnlineQuery<FigureCounts>(COUNTS_PATH, { areaId, equipmentId });
  const list = useOnlineList<FigureItem>(RECORDS_PATH, { figure, areaId, equipmentId });
  const chipOptions = group.figures.map((value) => {
    const label = t(`dashboard.figures.${value}`);
    return { value, label: counts ? `${label} ${counts[value]}` : label };
  });

  const refreshList = useCallback(
    () => Promise.all([COUNTS_PATH, RECORDS_PATH].map((path) => queryClient.invalidateQueries({ queryKey: [path] }))),
    [queryClient],
  );
  // The user may return from a record that they changed.
  useFocusEffect(useCallback(() => void refreshList(), [refreshList]));

  return (
    <Screen title={t(`dashboard.groups.${group.name}`)} isScrollable={false}>
      <ListToolbar>
        <ChipBar options={chipOptions} value={figure} onChange={setFigure} />
        {(areaId ?? equipmentId) && <LocationLine equipmentId={equipmentId ?? null} areaId={areaId} />}
        <Text variant="secondary">{t(`dashboard.definitions.${group.name}`)}</Text>
      </ListToolbar>
      <CardList
        key={figure}
        items={list.items}
        getKey={({ record }) => record.id}
        renderRow={(item) => <RecordRow item={item} />}
        emptyState={
          <OnlineListPlaceholder list={list}>
            <EmptyState icon={Inbox} title={t('common.nothingYet')} />
          </OnlineListPlaceholder>
        }
        footer={<OnlineListFooter list={list} />}
        onRefresh={refreshList}
        onEndReached={list.loadMore}
      />
    </Screen>
  );
}

/** The records behind one dashboard figure. */
export function FigureListScreen(): ReactElement {
  const t = useTranslate();
  const selection = figureSelectionSchema.safeParse(useLocalSearchParams()).data;
  return (
    <RoleGuard title={t('dashboard.title')} isAllowed={canReadDashboard}>
      {selection ? <FigureList {...selection} /> : <NotFoundScreen />}
    </RoleGuard>
  );
}
