import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import type { OnlineList } from '../../session/use-online-query';
import { Button } from '../button';
import { ListCard } from '../card';
import type { IconComponent } from '../icon';
import { Notice } from '../notice';
import { EmptyState } from '../states/empty-state';
import { ErrorState } from '../states/error-state';
import { LoadingSkeleton } from '../states/loading-skeleton';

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
    if (list.isLoading) return <LoadingSkeleton />;
    if (list.error) return <ErrorState error={list.error} onRetry={list.reload} />;
    return <EmptyState icon={emptyIcon} title={t('common.nothingYet')} text={emptyText} />;
  }
  return (
    <>
      <ListCard>
        {list.items.map((item) => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
      </ListCard>
      {list.error && (
        <Notice tone="neutral" icon={CloudOff} title={t('common.historyUnavailable')} onPress={list.reload} />
      )}
      {list.hasMore && !list.error && (
        <Button variant="secondary" label={t('common.showMore')} isBusy={list.isLoading} onPress={list.loadMore} />
      )}
    </>
  );
}
