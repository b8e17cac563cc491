import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import type { OnlineList } from '../../session/use-online-query';
import { Notice } from '../notice';
import { ErrorState } from '../states/error-state';
import { LoadingSkeleton } from '../states/loading-skeleton';

type ListStatus = Pick<OnlineList<unknown>, 'isLoading' | 'error' | 'reload'>;

/** Replaces a list without rows. `children` is the state of a list that has loaded and is empty. */
export function OnlineListPlaceholder({ list, children }: { list: ListStatus; children: ReactElement }): ReactElement {
  if (list.isLoading) return <LoadingSkeleton />;
  return list.error ? <ErrorState error={list.error} onRetry={list.reload} /> : children;
}

/** Follows the rows while further ones are loading or unavailable. */
export function OnlineListFooter({ list }: { list: ListStatus }): ReactElement | null {
  const t = useTranslate();
  if (list.isLoading) return <LoadingSkeleton rowCount={1} />;
  return (
    list.error && <Notice tone="neutral" icon={CloudOff} title={t('common.historyUnavailable')} onPress={list.reload} />
  );
}
