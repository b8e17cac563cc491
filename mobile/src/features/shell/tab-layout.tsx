import type { MessageKey } from '@plant-safety/locales/translator';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScanLine from 'lucide-react-native/icons/scan-line';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { Icon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, spacing, touchTarget } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useUnreadNotifications } from '../notifications/use-notifications';

interface Tab {
  name: string;
  labelKey: MessageKey;
  icon: IconComponent;
}

const TABS: Tab[] = [
  { name: 'index', labelKey: 'home.title', icon: House },
  { name: 'plant', labelKey: 'home.modules.title', icon: LayoutGrid },
  { name: 'scan', labelKey: 'scan.title', icon: ScanLine },
  { name: 'notifications', labelKey: 'notifications.title', icon: Bell },
  { name: 'me', labelKey: 'accounts.me.title', icon: User },
];
const MAX_BADGE_COUNT = 99;

function TabContent({
  tab,
  isSelected,
  badgeCount,
}: {
  tab: Tab;
  isSelected: boolean;
  badgeCount: number;
}): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  if (tab.name === 'scan') {
    return (
      <View style={styles.scanButton}>
        <Icon icon={tab.icon} size={26} color="onBrand" />
      </View>
    );
  }
  const color = isSelected ? 'brand' : 'textSecondary';
  return (
    <>
      <Icon icon={tab.icon} size={24} color={color} />
      <Text variant="badge" color={color} allowFontScaling={false} style={styles.label}>
        {t(tab.labelKey)}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="surface" allowFontScaling={false}>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </Text>
        </View>
      )}
    </>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const unreadCount = useUnreadNotifications().length;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {TABS.map((tab) => {
        const isSelected = state.routes[state.index]?.name === tab.name;
        const badgeCount = tab.name === 'notifications' ? unreadCount : 0;
        const label =
          badgeCount > 0
            ? `${t(tab.labelKey)}, ${t('notifications.unreadCount', { total: badgeCount })}`
            : t(tab.labelKey);
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(tab.name)}
          >
            <TabContent tab={tab} isSelected={isSelected} badgeCount={badgeCount} />
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabLayout(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: touchTarget.primary, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { width: 76, textAlign: 'center', fontSize: 11, letterSpacing: -0.2 },
  scanButton: {
    width: '78%',
    maxWidth: 60,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.brand,
  },
  badge: {
    position: 'absolute',
    top: 1,
    left: '54%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
