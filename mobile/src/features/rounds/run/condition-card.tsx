import type { Result } from '@plant-safety/domain/rounds/round-schema';
import { formatResultValue } from '@plant-safety/locales/reading-formatter';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { Card } from '../../../ui/card';
import { IconTile } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { getResultAppearance } from '../result-rows';

interface ConditionCardProps {
  result: Result | undefined;
  /** The checkpoint's result in the round before. */
  previousResult?: Result;
}

/** The state of an OK or Abnormal checkpoint, or of a skipped one. */
export function ConditionCard({ result, previousResult }: ConditionCardProps): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const { formatShortDateTime } = useTimeFormatter();
  const appearance = result && getResultAppearance(result);
  return (
    <Card style={[{ borderWidth: 2 }, result?.abnormal && { borderColor: colors.danger }]}>
      <Row gap="md" aria-live="polite">
        <IconTile icon={appearance?.icon ?? Eye} tone={appearance?.color ?? 'brand'} size={56} />
        <Column fill gap="none">
          <Text variant="title" color={appearance?.color}>
            {result ? formatResultValue(result, t) : t('rounds.run.conditionPrompt')}
          </Text>
          {result?.skipReason ? <Text>{result.skipReason}</Text> : null}
          {previousResult && (
            <Text variant="secondary">
              {t('rounds.run.previousReading', {
                value: formatResultValue(previousResult, t),
                time: formatShortDateTime(previousResult.at),
              })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
