import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { usePlantState } from '../../session/use-session';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ScreenFooter } from '../../ui/screens/screen';
import { Text } from '../../ui/text';
import { useAction } from '../../ui/use-action';
import { useErrorText } from '../../ui/use-error-text';
import { useShareExport, type ExportRequest } from './use-share-export';

interface ExportFooterProps {
  label: string;
  /** Null while the screen's choices are incomplete. */
  request: ExportRequest | null;
}

/** The share button. An error stays above it until the request changes, because it says what to change. */
export function ExportFooter({ label, request }: ExportFooterProps): ReactElement {
  const t = useTranslate();
  const getErrorText = useErrorText();
  const shareExport = useShareExport();
  const isOnline = usePlantState((state) => state.isOnline);
  const [failure, setFailure] = useState<{ requestKey: string; text: string } | null>(null);
  const requestKey = JSON.stringify(request);
  const errorText = failure?.requestKey === requestKey ? failure.text : null;

  const { run, isRunning } = useAction(async () => {
    setFailure(null);
    try {
      if (request) await shareExport(request);
    } catch (error) {
      setFailure({ requestKey, text: getErrorText(error) });
    }
  });

  return (
    <ScreenFooter>
      <Column fill>
        {errorText !== null && (
          <Column role="alert">
            <Notice tone="danger" icon={CircleAlert} title={errorText} />
          </Column>
        )}
        {errorText === null && !isOnline && (
          <Text variant="secondary" align="center">
            {t('exports.offline')}
          </Text>
        )}
        <Button icon={Share} label={isRunning ? t('exports.preparing') : label} disabled={!request} onPress={run} />
      </Column>
    </ScreenFooter>
  );
}
