import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowDivider } from './card';
import { Icon } from './icon';
import { scaleTextWidth, Text } from './text';
import { spacing, touchTarget, type ColorName } from './theme';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines below the title. */
  children?: ReactNode;
}

/** `trailing` wraps below the lines when it would leave them less than this. */
const MIN_LINE_WIDTH = 128;

function RowContent({ title, titleColor, subtitle, leading, trailing, children }: RowContentProps): ReactElement {
  return (
    <>
      <RowDivider />
      {leading}
      <View style={styles.content}>
        <View style={[styles.lines, { flexBasis: scaleTextWidth(MIN_LINE_WIDTH) }]}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {children}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  hasChevron?: boolean;
  /** Icon buttons at the end of a row without `onPress`. */
  action?: ReactNode;
}

export function ListRow({ onPress, hasChevron = true, action, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
    );
  }
  return (
    <Touchable style={styles.row} onPress={() => onPress()}>
      <RowContent {...content} />
      {hasChevron && <Icon icon={ChevronRight} />}
    </Touchable>
  );
}

interface CheckRowProps extends RowContentProps {
  role?: 'checkbox' | 'radio';
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

const CHECK_ICONS = {
  checkbox: { checked: SquareCheck, unchecked: Square },
  radio: { checked: CircleCheck, unchecked: Circle },
};

export function CheckRow({ role = 'checkbox', value, onChange, disabled, ...content }: CheckRowProps): ReactElement {
  const { checked, unchecked } = CHECK_ICONS[role];
  return (
    <Touchable role={role} aria-checked={value} disabled={disabled} style={styles.row} onPress={() => onChange(!value)}>
      <RowContent {...content} />
      <Icon icon={value ? checked : unchecked} size={24} color={value ? 'brand' : 'textSecondary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.primary,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: { flexDirection: 'row', margin: -spacing.md, marginLeft: 0 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 6 },
  lines: { flexGrow: 1, flexShrink: 1, gap: 3 },
  trailing: { maxWidth: '100%' },
});
