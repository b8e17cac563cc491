import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from './button';
import { floatingShadow, radius, spacing } from './theme';

/** The create button above a `CardList`. */
export function FloatingButton(props: ButtonProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <Button icon={Plus} style={[styles.button, { bottom: bottom + spacing.lg }]} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    boxShadow: floatingShadow,
  },
});
