import { DomainError } from '@plant-safety/domain/errors/domain-errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { NetworkError } from '../../api/api-errors';
import { useTranslate } from '../../session/use-account';
import { Button } from '../button';
import { EmptyState } from './empty-state';

export function NotAllowedState(): ReactElement {
  const t = useTranslate();
  return (
    <EmptyState icon={Lock} tone="neutral" title={t('common.notAllowed.title')} text={t('common.notAllowed.text')} />
  );
}

export function NotFoundState(): ReactElement {
  const t = useTranslate();
  return (
    <EmptyState icon={SearchX} tone="neutral" title={t('common.notFound.title')} text={t('common.notFound.text')} />
  );
}

export function NoMatchState(): ReactElement {
  const t = useTranslate();
  return <EmptyState icon={SearchX} tone="neutral" title={t('common.noMatch.title')} text={t('common.noMatch.text')} />;
}

/** The state of a failed online read. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactElement {
  const t = useTranslate();
  const status = error instanceof DomainError ? error.status : null;
  if (status === 403) return <NotAllowedState />;
  if (status === 400 || status === 404) return <NotFoundState />;
  const kind = error instanceof NetworkError ? 'needsConnection' : 'loadFailed';
  return (
    <EmptyState
      icon={kind === 'needsConnection' ? CloudOff : CircleAlert}
      tone="neutral"
      title={t(`common.${kind}.title`)}
      text={t(`common.${kind}.text`)}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
