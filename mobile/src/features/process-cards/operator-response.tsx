import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, spacing } from '../../ui/theme';
import { useActiveParameters } from './use-parameters';

/** The instruction for an abnormal reading. It reads the stored card, so it also shows offline. */
export function OperatorResponse({ parameterId }: { parameterId: string | null }): ReactElement | null {
  const t = useTranslate();
  const styles = useStyles();
  const parameter = useActiveParameters().get(parameterId ?? '');
  if (!parameter) return null;
  return (
    <Column role="alert" gap="xs" style={styles.panel}>
      <Row>
        <Icon icon={Hand} size={18} color="danger" />
        <Text variant="label" color="danger">
          {t('processCards.parameter.responseNow')}
        </Text>
      </Row>
      <Text variant="bodyStrong">{parameter.response}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.dangerSurface,
  },
}));
