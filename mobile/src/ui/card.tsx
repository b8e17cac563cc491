import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing } from './theme';

export function Card({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card of rows. Each row draws a `RowDivider` at its top, and the card clips the first. */
export function ListCard({ children }: PropsWithChildren): ReactElement | null {
  const styles = useStyles();
  if (Children.toArray(children).length === 0) return null;
  return (
    <View style={styles.card}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

/** The part of a `ListCard` around one row of a virtualized list. */
export function ListCardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      <View style={isFirst && styles.rows}>{children}</View>
    </View>
  );
}

export function RowDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  rows: { marginTop: -1 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { position: 'absolute', top: 0, left: spacing.lg, right: 0, height: 1, backgroundColor: colors.border },
}));
