import type { MeasureCheck } from '@plant-safety/domain/permits/permit-inputs';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { RowDivider } from '../../ui/card';
import { ReasonSheet } from '../../ui/forms/reason-sheet';
import { Column, Row } from '../../ui/layout';
import { CheckRow } from '../../ui/list-row';
import { joinFacts, Text } from '../../ui/text';
import { createThemedStyles, touchTarget } from '../../ui/theme';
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
  return (
    <Row gap="none" align="stretch" style={isRunning && styles.busy}>
      <RowDivider />
      <Column fill>
        <CheckRow
          title={text}
          subtitle={subtitle}
          value={isComplete}
          disabled={!isEditable}
          onChange={(checked) => void run({ checked })}
        />
      </Column>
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
  sideButton: {
    minWidth: touchTarget.primary,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
