import Inbox from 'lucide-react-native/icons/inbox';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslate } from '../../session/use-account';
import { ListCard } from '../card';
import { CardList } from '../card-list';
import { Column } from '../layout';
import { CheckRow } from '../list-row';
import { SearchField } from '../search-field';
import { filterBySearch } from '../search-filter';
import { EmptyState } from '../states/empty-state';
import { NoMatchState } from '../states/error-state';
import { spacing } from '../theme';
import { Sheet } from './sheet';

export interface PickerOption<Value = string> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface PickerContent<Value> {
  options: PickerOption<Value>[];
  /** Says what is missing when there is no option. */
  emptyText?: string;
  /** Creates the missing record, or links to it. */
  renderEmptyAction?(closePicker: () => void): ReactNode;
}

interface PickerSheetProps<Value> extends PickerContent<Value> {
  title: string;
  selectedValues: Value[];
  isMultiple?: boolean;
  footer?: ReactNode;
  onSelect(value: Value): void;
  onClose(): void;
}

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 6;

export function PickerSheet<Value>({
  title,
  options,
  emptyText,
  renderEmptyAction,
  selectedValues,
  isMultiple,
  footer,
  onSelect,
  onClose,
}: PickerSheetProps<Value>): ReactElement {
  const t = useTranslate();
  const [query, setQuery] = useState('');

  function renderOption({ value, label, description, leading }: PickerOption<Value>): ReactElement {
    return (
      <CheckRow
        role={isMultiple ? 'checkbox' : 'radio'}
        title={label}
        subtitle={description}
        leading={leading}
        value={selectedValues.includes(value)}
        onChange={() => onSelect(value)}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} footer={footer} onClose={onClose}>
        <ListCard>
          {options.map((option) => (
            <Fragment key={String(option.value)}>{renderOption(option)}</Fragment>
          ))}
        </ListCard>
        {options.length === 0 && (
          <EmptyState icon={Inbox} title={t('common.nothingYet')} text={emptyText}>
            {renderEmptyAction?.(onClose)}
          </EmptyState>
        )}
      </Sheet>
    );
  }

  return (
    <Sheet title={title} footer={footer} isScrollable={false} onClose={onClose}>
      <Column style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
        <SearchField placeholder={t('common.search')} value={query} onChange={setQuery} />
      </Column>
      <CardList
        items={filterBySearch(options, query, ({ label, description }) => [label, description])}
        getKey={(option) => String(option.value)}
        renderRow={renderOption}
        emptyState={<NoMatchState />}
      />
    </Sheet>
  );
}
