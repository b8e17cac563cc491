import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { floatingShadow, radius, spacing, touchTarget, useTheme } from './theme';

function showToast(type: 'success' | 'error', text: string, visibilityTime: number): void {
  AccessibilityInfo.announceForAccessibility(text);
  // The delay lets a closing sheet unmount its own ToastHost first.
  setTimeout(() => Toast.show({ type, text1: text, visibilityTime }), 50);
}

export function showSuccessToast(text: string): void {
  showToast('success', text, 2500);
}

export function showErrorToast(text: string): void {
  showToast('error', text, 6000);
}

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  const { colors } = useTheme();
  const isError = type === 'error';
  if (!isVisible) return null;
  return (
    <Row role="alert" gap="md" style={[styles.card, { backgroundColor: isError ? colors.danger : colors.text }]}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color="surface" />
      <Text variant="label" color="surface">
        {text1}
      </Text>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  success: (props) => <ToastCard {...props} />,
  error: (props) => <ToastCard {...props} />,
};

/** Rendered once at the root and once in each modal, which covers the root. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast config={toastConfig} topOffset={top + spacing.xs} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  card: {
    minHeight: touchTarget.minimum,
    // The header's buttons stay reachable.
    marginHorizontal: touchTarget.primary,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    boxShadow: floatingShadow,
  },
});
