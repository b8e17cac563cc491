import type { MeasureCheck } from '@plant-safety/domain/permits/permit-inputs';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { RowDivider } from '../../ui/card';
import { ReasonSheet } from '../../ui/forms/reason-sheet';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { joinFacts, Text } from '../../ui/text';
import { createThemedStyles, spacing, touchTarget } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAction } from '../../ui/use-action';

interface MeasureRowProps {
  text: string;
  isComplete: boolean;
  notApplicableReason?: string | null;
  /** The author and time of the check. */
  detail?: string;
  isEditable?: boolean;
  /** The row is busy until a returned promise settles. */
  onChange(check: MeasureCheck): Promise<unknown> | void;
}

/** One safety measure: a tap checks it, and a second button marks it as not applicable with a reason. */
export function MeasureRow({
  text,
  isComplete,
  notApplicableReason,
  detail,
  isEditable = true,
  onChange,
}: MeasureRowProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { run, isRunning } = useAction(onChange);
  const notApplicableText = t('permits.measures.notApplicable');
  const subtitle = joinFacts(notApplicableReason && joinFacts(notApplicableText, notApplicableReason), detail);
  const completeIcon = notApplicableReason ? SquareMinus : SquareCheck;
  return (
    <Row gap="none" align="stretch" style={isRunning && styles.busy}>
      <RowDivider />
      {/* The box leads the text. At the end of the row, it would seem to belong to the "N/A" label. */}
      <Touchable
        role="checkbox"
        aria-checked={isComplete}
        disabled={!isEditable}
        style={styles.measure}
        onPress={() => void run({ checked: !isComplete })}
      >
        <Icon icon={isComplete ? completeIcon : Square} size={24} color={isComplete ? 'brand' : 'textSecondary'} />
        <Column fill gap="xs">
          <Text variant="bodyStrong">{text}</Text>
          {subtitle !== '' && <Text variant="secondary">{subtitle}</Text>}
        </Column>
      </Touchable>
      {isEditable && (
        <Touchable
          aria-label={`${notApplicableText}: ${text}`}
          style={styles.sideButton}
          onPress={() => setIsSheetOpen(true)}
        >
          <Text variant="badge" color={notApplicableReason ? 'brand' : 'textSecondary'}>
            {t('permits.measures.notApplicableShort')}
          </Text>
        </Touchable>
      )}
      {isSheetOpen && (
        <ReasonSheet
          title={notApplicableText}
          text={text}
          submitLabel={t('common.save')}
          suggestions={[t('permits.measures.notUsed'), t('permits.measures.notPresent')]}
          onSubmit={async ({ note }) => onChange({ checked: false, notApplicableReason: note })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  busy: { opacity: 0.5 },
  measure: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.primary,
    padding: spacing.md,
  },
  sideButton: {
    minWidth: touchTarget.primary,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
