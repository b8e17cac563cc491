import type { RecordsByType } from '@plant-safety/domain/records/record-types';
import type { RecordType } from '@plant-safety/domain/records/resource-paths';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Button, IconButton, type ButtonProps } from '../button';
import { CardList } from '../card-list';
import { ChipBar } from '../chips';
import { FloatingButton } from '../floating-button';
import type { IconComponent } from '../icon';
import { Column } from '../layout';
import { Notice } from '../notice';
import { Screen, type ScreenProps } from '../screens/screen';
import { SearchField } from '../search-field';
import { EmptyState } from '../states/empty-state';
import { NoMatchState } from '../states/error-state';
import { joinFacts } from '../text';
import { spacing } from '../theme';
import { EMPTY_FILTERS, ListFilterSheet, type ListFilters } from './list-filter-sheet';
import { OnlineListFooter, OnlineListPlaceholder } from './online-list-states';
import { useRecordList, type RecordListOptions } from './use-record-list';

interface RecordListScreenProps<Type extends RecordType>
  extends RecordListOptions<Type>, Pick<ScreenProps, 'title' | 'headerKind' | 'menuItems'> {
  searchPlaceholder: string;
  renderRow(record: RecordsByType[Type]): ReactElement;
  getSectionTitle?(record: RecordsByType[Type]): string;
  listHeader?: ReactElement;
  emptyIcon: IconComponent;
  emptyText: string;
  /** False when the user's role cannot create a record. */
  createAction?: ButtonProps | false;
  /** A second button of the empty state. */
  emptyAction?: ButtonProps | false;
}

function useFilterSummary({ areaId, from, to }: ListFilters): string {
  const t = useTranslate();
  const { formatDate } = useTimeFormatter();
  const area = useStoredRecord('area', areaId);
  return joinFacts(
    area?.name,
    from && t('common.filters.fromDate', { date: formatDate(from) }),
    to && t('common.filters.toDate', { date: formatDate(to) }),
  );
}

/** A module's list, with search, views, filters and every list state. The route parameter `view` selects a view. */
export function RecordListScreen<Type extends RecordType>(
  props: PropsWithChildren<RecordListScreenProps<Type>>,
): ReactElement {
  const { title, headerKind, menuItems, views, createAction, emptyAction, getAreaId, getTime } = props;
  const t = useTranslate();
  const { engine } = useSession();
  const parameters = useLocalSearchParams<{ view?: string }>();
  const [viewKey, setViewKey] = useState(parameters.view);
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const view = views.find(({ key }) => key === viewKey) ?? views[0];
  const { records, storedMatches, history } = useRecordList(props, view, search, filters);
  const filterSummary = useFilterSummary(filters);

  const viewOptions = views.map(({ key, label, matches, historyQuery }) => {
    const recordCount = historyQuery ? 0 : storedMatches.filter(matches).length;
    return { value: key, label: recordCount > 0 ? `${label} ${recordCount}` : label };
  });

  async function refreshList(): Promise<void> {
    history.reload();
    await engine.synchronize();
  }

  function renderEmptyState(): ReactElement {
    if (search || filterSummary) return <NoMatchState />;
    return (
      <EmptyState icon={props.emptyIcon} title={t('common.nothingYet')} text={props.emptyText}>
        {createAction && <Button icon={Plus} {...createAction} />}
        {emptyAction && <Button variant="secondary" {...emptyAction} />}
      </EmptyState>
    );
  }

  const openFilters = (): void => setIsFilterSheetOpen(true);
  const filterButton = (getAreaId ?? getTime) && (
    <IconButton icon={SlidersHorizontal} label={t('common.filters.title')} onPress={openFilters} />
  );
  return (
    <Screen
      title={title}
      headerKind={headerKind}
      headerAction={filterButton}
      menuItems={menuItems}
      isScrollable={false}
    >
      <Column style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
        <SearchField placeholder={props.searchPlaceholder} value={search} onChange={setSearch} />
        {views.length > 1 && <ChipBar options={viewOptions} value={view?.key} onChange={setViewKey} />}
        {filterSummary !== '' && (
          <Notice tone="brand" icon={SlidersHorizontal} title={filterSummary} onPress={openFilters} />
        )}
      </Column>
      <CardList
        key={view?.key}
        items={records}
        getKey={(record) => record.id}
        renderRow={props.renderRow}
        getSectionTitle={view?.getSectionTitle ?? props.getSectionTitle}
        header={props.listHeader}
        emptyState={<OnlineListPlaceholder list={history}>{renderEmptyState()}</OnlineListPlaceholder>}
        footer={<OnlineListFooter list={history} />}
        onRefresh={refreshList}
        onEndReached={history.loadMore}
      />
      {createAction && records.length > 0 && <FloatingButton {...createAction} />}
      {isFilterSheetOpen && (
        <ListFilterSheet
          filters={filters}
          hasArea={Boolean(getAreaId)}
          hasDates={Boolean(getTime)}
          onChange={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
      {props.children}
    </Screen>
  );
}
