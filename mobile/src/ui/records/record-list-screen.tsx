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
import { ListToolbar } from '../list-toolbar';
import { Notice } from '../notice';
import { Screen, type ScreenProps } from '../screens/screen';
import { SearchField } from '../search-field';
import { EmptyState } from '../states/empty-state';
import { NoMatchState } from '../states/error-state';
import { joinFacts } from '../text';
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
  /** Shown while the module has no record at all. */
  emptyText: string;
  /** Replaces the default text of an empty view, by the view's key. */
  emptyViewTexts?: Record<string, string>;
  /** Names the time that the date filters apply to, where it is not the record's own. */
  timeLabel?: string;
  /** False when the user's role cannot create a record. */
  createAction?: ButtonProps | false;
  /** A second button of the empty state. */
  emptyAction?: ButtonProps | false;
}

function useFilterSummary({ areaId, from, to }: ListFilters, timeLabel?: string): string {
  const t = useTranslate();
  const { formatDate } = useTimeFormatter();
  const area = useStoredRecord('area', areaId);
  return joinFacts(
    area?.name,
    (from ?? to) && timeLabel,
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
  const filterSummary = useFilterSummary(filters, props.timeLabel);
  const isFiltered = search !== '' || filterSummary !== '';
  const isModuleEmpty = !isFiltered && storedMatches.length === 0 && records.length === 0;
  // Another view can have records on the server although none is stored.
  const hasViewChips = views.length > 1 && (!isModuleEmpty || views.slice(1).some(({ historyQuery }) => historyQuery));

  const viewOptions = views.map(({ key, label, matches, historyQuery }) => {
    const recordCount = historyQuery ? 0 : storedMatches.filter(matches).length;
    return { value: key, label: recordCount > 0 ? `${label} ${recordCount}` : label };
  });

  async function refreshList(): Promise<void> {
    history.reload();
    await engine.synchronize();
  }

  function renderEmptyState(): ReactElement {
    if (isFiltered) return <NoMatchState />;
    const viewText = view && (props.emptyViewTexts?.[view.key] ?? t('common.emptyView', { view: view.label }));
    const text = isModuleEmpty || views.length === 1 ? props.emptyText : viewText;
    return (
      <EmptyState icon={props.emptyIcon} title={t('common.nothingYet')} text={text}>
        {createAction && <Button icon={Plus} {...createAction} />}
        {emptyAction && <Button variant="secondary" {...emptyAction} />}
      </EmptyState>
    );
  }

  const openFilters = (): void => setIsFilterSheetOpen(true);
  const filterButton = !isModuleEmpty && (getAreaId ?? getTime) && (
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
      <ListToolbar>
        {!isModuleEmpty && <SearchField placeholder={props.searchPlaceholder} value={search} onChange={setSearch} />}
        {hasViewChips && <ChipBar options={viewOptions} value={view?.key} onChange={setViewKey} />}
        {filterSummary !== '' && (
          <Notice tone="brand" icon={SlidersHorizontal} title={filterSummary} onPress={openFilters} />
        )}
      </ListToolbar>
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
          timeLabel={props.timeLabel}
          onChange={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
      {props.children}
    </Screen>
  );
}
