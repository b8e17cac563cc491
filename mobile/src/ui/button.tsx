import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { radius, spacing, touchTarget, useTheme, type ColorName } from './theme';
import { Touchable } from './touchable';
import { useAction } from './use-action';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'dangerTinted' | 'onHero' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName; border?: ColorName }> = {
  primary: { foreground: 'onBrand', background: 'brand' },
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  tinted: { foreground: 'brand', background: 'brandSurface' },
  danger: { foreground: 'surface', background: 'danger' },
  dangerTinted: { foreground: 'danger', background: 'dangerSurface' },
  onHero: { foreground: 'hero', background: 'onHero' },
  link: { foreground: 'brand' },
};

export interface ButtonProps {
  label: string;
  /** When it returns a promise, the button is busy until that settles, and a rejection shows as a toast. */
  onPress(): unknown;
  icon?: IconComponent;
  variant?: ButtonVariant;
  /** 48 pt instead of 56 pt. */
  compact?: boolean;
  /** Shares the free width of a row. */
  fill?: boolean;
  disabled?: boolean;
  /** For work that started elsewhere, such as a form's submission from the keyboard. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  compact,
  fill,
  disabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const action = useAction(onPress);
  const isRunning = isBusy || action.isRunning;
  const { foreground, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      disabled={disabled}
      onPress={() => void action.run()}
      style={[
        styles.button,
        { minHeight: compact || variant === 'link' ? touchTarget.minimum : touchTarget.primary },
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        fill && styles.fill,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isRunning && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isRunning && <Icon icon={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconComponent;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'text',
  background,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { run, isRunning } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => void run()}
      style={[styles.iconButton, background && { backgroundColor: colors[background] }, disabled && styles.disabled]}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.4 },
  iconButton: {
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
