import type { MessageKey } from '@plant-safety/locales/translator';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { CardList } from '../../ui/card-list';
import { ChipBar } from '../../ui/chips';
import { ListRow } from '../../ui/list-row';
import { ListToolbar } from '../../ui/list-toolbar';
import { OnlineListFooter } from '../../ui/records/online-list-states';
import { Screen } from '../../ui/screens/screen';
import { SearchField } from '../../ui/search-field';
import { EmptyState } from '../../ui/states/empty-state';
import { NoMatchState } from '../../ui/states/error-state';
import { RecordRow } from './record-row';
import type { SearchItem, SearchType } from './search-index';
import { useSearch, type SearchResults } from './use-search';

/** The number of rows of each type while several types have matches. */
const PREVIEW_ROW_COUNT = 3;

const TYPE_TITLE_KEYS: Record<SearchType, MessageKey> = {
  equipment: 'equipment.title',
  hazard: 'hazards.title',
  permit: 'permits.title',
  work_order: 'workOrders.title',
  risk_point: 'riskPoints.riskPoints',
};

/** A row without a record links to all matches of its type. */
type ResultRow = SearchItem | { recordType: SearchType; record: null };

function listRows(results: SearchResults[]): ResultRow[] {
  const nonEmptyResults = results.filter(({ items }) => items.length > 0);
  if (nonEmptyResults.length <= 1) return nonEmptyResults[0]?.items ?? [];
  return nonEmptyResults.flatMap(({ recordType, items }): ResultRow[] =>
    items.length > PREVIEW_ROW_COUNT ? [...items.slice(0, PREVIEW_ROW_COUNT), { recordType, record: null }] : items,
  );
}

function ResultList({
  results,
  onSelectType,
}: {
  results: SearchResults[];
  onSelectType(recordType: SearchType): void;
}): ReactElement {
  const t = useTranslate();
  const rows = listRows(results);
  const historyStatus = {
    isLoading: results.some(({ isLoading }) => isLoading),
    error: results.find(({ error }) => error)?.error ?? null,
    reload: () => results.forEach((list) => list.reload()),
  };
  const footer = <OnlineListFooter list={historyStatus} />;
  return (
    <CardList
      items={rows}
      getKey={({ recordType, record }) => record?.id ?? recordType}
      getSectionTitle={({ recordType }) => t(TYPE_TITLE_KEYS[recordType])}
      renderRow={(row) =>
        row.record ? (
          <RecordRow item={row} />
        ) : (
          <ListRow title={t('common.seeAll')} titleColor="brand" onPress={() => onSelectType(row.recordType)} />
        )
      }
      footer={footer}
      emptyState={
        <>
          {footer}
          {!historyStatus.isLoading && <NoMatchState />}
        </>
      }
      onEndReached={results.find(({ items }) => items === rows)?.loadMore}
    />
  );
}

export function SearchScreen(): ReactElement {
  const t = useTranslate();
  const { keyboard } = useServices();
  const [text, setText] = useState('');
  const [selectedType, setSelectedType] = useState<SearchType | null>(null);
  const query = text.trim();
  const results = useSearch(query);
  const typeOptions = results
    .filter(({ recordType, items }) => items.length > 0 || recordType === selectedType)
    .map(({ recordType, items, hasMore }) => ({
      value: recordType,
      label: `${t(TYPE_TITLE_KEYS[recordType])} ${items.length}${hasMore ? '+' : ''}`,
    }));
  return (
    <Screen title={t('common.search')} isScrollable={false}>
      <ListToolbar>
        <SearchField placeholder={t('search.placeholder')} value={text} onChange={setText} autoFocus />
        {query !== '' && typeOptions.length > 0 && (
          <ChipBar
            options={[{ value: null, label: t('common.all') }, ...typeOptions]}
            value={selectedType}
            onChange={setSelectedType}
          />
        )}
      </ListToolbar>
      <keyboard.AvoidingView style={{ flex: 1 }}>
        {query === '' ? (
          <EmptyState icon={Search} title={t('search.promptTitle')} text={t('search.promptText')} />
        ) : (
          <ResultList
            key={selectedType}
            results={results.filter(({ recordType }) => selectedType === null || recordType === selectedType)}
            onSelectType={setSelectedType}
          />
        )}
      </keyboard.AvoidingView>
    </Screen>
  );
}
