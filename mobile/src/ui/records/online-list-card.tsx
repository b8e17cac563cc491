import { Fragment, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import type { OnlineList } from '../../session/use-online-query';
import { Button } from '../button';
import { ListCard } from '../card';
import type { IconComponent } from '../icon';
import { EmptyState } from '../states/empty-state';
import { OnlineListFooter, OnlineListPlaceholder } from './online-list-states';

interface OnlineListCardProps<Item> {
  list: OnlineList<Item>;
  renderRow(item: Item): ReactElement;
  emptyIcon: IconComponent;
  emptyText?: string;
}

/** A paged list inside a detail screen, with its loading, empty and offline states. */
export function OnlineListCard<Item extends { id: string }>({
  list,
  renderRow,
  emptyIcon,
  emptyText,
}: OnlineListCardProps<Item>): ReactElement {
  const t = useTranslate();
  if (list.items.length === 0) {
    return (
      <OnlineListPlaceholder list={list}>
        <EmptyState icon={emptyIcon} title={t('common.nothingYet')} text={emptyText} />
      </OnlineListPlaceholder>
    );
  }
  const canLoadMore = list.hasMore && !list.isLoading && !list.error;
  return (
    <>
      <ListCard>
        {list.items.map((item) => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
      </ListCard>
      <OnlineListFooter list={list} />
      {canLoadMore && <Button variant="secondary" label={t('common.showMore')} onPress={list.loadMore} />}
    </>
  );
}
