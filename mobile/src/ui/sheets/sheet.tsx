import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode, RefCallback } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { IconButton } from '../button';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { createThemedStyles, radius, spacing } from '../theme';
import { ToastHost } from '../toast';

export interface SheetProps {
  title: string;
  onClose(): void;
  /** A column of buttons below the content. */
  footer?: ReactNode;
  /** False for a virtualized list. The sheet then has its full height, and no padding. */
  isScrollable?: boolean;
  scrollRef?: RefCallback<ScrollView>;
}

/**
 * A bottom sheet, visible while it is mounted.
 * Close a nested one before its parent: iOS dismisses one modal at a time.
 */
export function Sheet({
  title,
  onClose,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  // A push can open another screen, which the modal must not cover.
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { keyboard } = useServices();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <keyboard.AvoidingView style={styles.container}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={{ minHeight: insets.top + spacing.xxxl, flexGrow: isScrollable ? 1 : 0 }}
          onPress={() => onClose()}
        />
        <View
          style={[styles.sheet, !isScrollable && styles.fill, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="title" fill>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </View>
      </keyboard.AvoidingView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  fill: { flex: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
