import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {
  createContext,
  use,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type RefCallback,
} from 'react';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { IconButton } from '../button';
import { createThemedStyles, spacing } from '../theme';
import { useAction } from '../use-action';
import { ActionMenu, type MenuItem } from './action-menu';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

/** The element that every screen shows below its header: the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export interface ScreenProps extends ScreenHeaderProps {
  /** One `IconButton`. */
  headerAction?: ReactNode;
  /** False entries are omitted, so an item can be written `isAllowed && { … }`. */
  menuItems?: (MenuItem | false)[];
  /** Pinned at the bottom, above the keyboard. Usually a `ScreenFooter`. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a virtualized list. It then has no padding. */
  isScrollable?: boolean;
  scrollRef?: RefCallback<ScrollView>;
}

export function Screen({
  headerAction,
  menuItems = [],
  footer,
  isScrollable = true,
  scrollRef,
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { keyboard } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const visibleMenuItems = menuItems.filter((item) => item !== false);
  const menuAction = useAction((item: MenuItem) => {
    setIsMenuOpen(false);
    return item.onPress();
  });

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenHeader {...headerProps}>
        {headerAction}
        {visibleMenuItems.length > 0 && (
          <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setIsMenuOpen(true)} />
        )}
      </ScreenHeader>
      {use(ScreenBannerContext)}
      {isScrollable ? (
        <keyboard.ScrollView
          ref={scrollRef}
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom: spacing.xxl + insets.bottom }]}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          {children}
        </keyboard.ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      <keyboard.StickyView>{footer}</keyboard.StickyView>
      {isMenuOpen && (
        <ActionMenu
          items={visibleMenuItems}
          onSelect={(item) => void menuAction.run(item)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

/** A row of buttons. Give each the `fill` prop; they wrap when their labels do not fit. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.md) }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
