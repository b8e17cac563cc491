import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../../session/use-account';
import { ListCard } from '../card';
import { Icon, type IconComponent } from '../icon';
import { ListRow } from '../list-row';
import { createThemedStyles, floatingShadow, radius, spacing, touchTarget } from '../theme';

export interface MenuItem {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress(): unknown;
}

interface ActionMenuProps {
  items: MenuItem[];
  onSelect(item: MenuItem): void;
  onClose(): void;
}

/** An overlay and not a modal: iOS cannot present an item's sheet while another modal closes. */
export function ActionMenu({ items, onSelect, onClose }: ActionMenuProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  // Android's back button closes the menu instead of leaving the screen.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onClose]);

  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <Pressable role="button" aria-label={t('common.close')} style={styles.backdrop} onPress={onClose} />
      <View style={[styles.menu, { top: top + touchTarget.primary }]}>
        <ListCard>
          {items.map((item) => {
            const color = item.isDestructive ? 'danger' : 'text';
            return (
              <ListRow
                key={item.label}
                title={item.label}
                titleColor={color}
                leading={<Icon icon={item.icon} color={color} />}
                hasChevron={false}
                onPress={() => onSelect(item)}
              />
            );
          })}
        </ListCard>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop, opacity: 0.5 },
  menu: { position: 'absolute', right: spacing.lg, width: 270, borderRadius: radius.card, boxShadow: floatingShadow },
}));
