import type { ImportResult } from '@plant-safety/domain/imports/import-schema';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { EmptyState } from '../../ui/states/empty-state';
import { Text } from '../../ui/text';
import { spacing, useTheme } from '../../ui/theme';
import { ImportCounts } from './import-preview';
import type { ImportFailure } from './use-import-flow';

export function ImportProgress({ step }: { step: 'checking' | 'saving' }): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  return (
    <Column style={{ flexGrow: 1 }} align="center" justify="center" aria-live="polite">
      <ActivityIndicator size="large" color={colors.brand} aria-label={t('common.loading')} />
      <Text role="heading" variant="title" align="center">
        {t(`imports.${step}.title`)}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`imports.${step}.text`)}
      </Text>
    </Column>
  );
}

interface ImportFailureNoticeProps {
  step: 'checkFailed' | 'saveFailed';
  failure: ImportFailure;
}

export function ImportFailureNotice({ step, failure }: ImportFailureNoticeProps): ReactElement {
  const t = useTranslate();
  const isOutcomeUnknown = step === 'saveFailed' && failure.clientErrorCode === null;
  return (
    <Column role="alert">
      {isOutcomeUnknown ? (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={t('imports.unconfirmed.title')}
          text={t('imports.unconfirmed.text')}
        />
      ) : (
        <Notice tone="danger" icon={CircleAlert} title={t(`imports.${step}`)} text={failure.text} />
      )}
    </Column>
  );
}

export function ImportSuccess({ result }: { result: ImportResult }): ReactElement {
  const t = useTranslate();
  return (
    <EmptyState icon={CircleCheck} tone="success" title={t('imports.finished')}>
      <Column style={{ marginHorizontal: -spacing.xxl }}>
        <ImportCounts result={result} />
      </Column>
    </EmptyState>
  );
}
