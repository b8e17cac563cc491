import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screens/screen';
import { EmptyState } from '../../ui/states/empty-state';

/** Replaces the app after an exception during rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useTranslate();
  return (
    <Screen title={t('common.crash.title')} headerKind="none">
      <EmptyState icon={CircleAlert} tone="danger" title={t('common.crash.title')} text={t('common.crash.text')}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
