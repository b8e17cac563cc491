import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Screen } from '../../ui/screens/screen';
import { NotFoundState } from '../../ui/states/error-state';

export function NotFoundScreen(): ReactElement {
  const t = useTranslate();
  return (
    <Screen title={t('common.notFound.title')}>
      <NotFoundState />
    </Screen>
  );
}
