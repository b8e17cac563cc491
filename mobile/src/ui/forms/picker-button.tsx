import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';
import { createThemedStyles, radius, spacing } from '../theme';
import { Touchable } from '../touchable';

interface PickerButtonProps {
  label: string;
  /** Empty or undefined when nothing is chosen. */
  valueText?: string;
  placeholder?: string;
  icon?: IconComponent;
  isInvalid: boolean;
  hasChevron?: boolean;
  onPress(): void;
}

/** Looks like a text box and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  hasChevron = true,
  onPress,
}: PickerButtonProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const text = valueText || (placeholder ?? t('common.choose'));

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      style={[styles.button, isInvalid && styles.invalid]}
      onPress={openPicker}
    >
      {icon && <Icon icon={icon} />}
      <Text
        fill
        variant={valueText ? 'bodyStrong' : 'body'}
        color={valueText ? 'text' : 'textSecondary'}
        numberOfLines={3}
      >
        {text}
      </Text>
      {hasChevron && <Icon icon={ChevronRight} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));
