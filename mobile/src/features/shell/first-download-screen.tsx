import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import type { PlantState } from '../../store/plant-store';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screens/screen';
import { SegmentedProgress } from '../../ui/segmented-progress';
import { EmptyState } from '../../ui/states/empty-state';
import { Text } from '../../ui/text';
import { useSignOut } from '../accounts/use-sign-out';

export function FirstDownloadScreen({
  step,
  onRetry,
}: {
  step: PlantState['firstDownloadStep'];
  onRetry(): unknown;
}): ReactElement {
  const t = useTranslate();
  const signOut = useSignOut();
  return (
    <Screen title={t('outbox.firstDownload.title')} headerKind="none">
      {step === 'failed' ? (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={t('outbox.firstDownload.failedTitle')}
          text={t('outbox.firstDownload.failedText')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
          <Button variant="link" label={t('accounts.signOut.action')} onPress={signOut} />
        </EmptyState>
      ) : (
        <EmptyState icon={CloudDownload} title={t('outbox.firstDownload.title')} text={t('outbox.firstDownload.text')}>
          <SegmentedProgress segmentColors={['brand', step === 'storing' ? 'brand' : 'border']} />
          <Text aria-live="polite" variant="secondary" align="center">
            {t(`outbox.firstDownload.${step}`)}
          </Text>
        </EmptyState>
      )}
    </Screen>
  );
}
