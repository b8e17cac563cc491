import { parseDecimal } from '@plant-safety/domain/numbers/decimal-text';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { IconButton } from '../button';
import { Text } from '../text';
import { TextBox, type TextBoxProps } from '../text-box';
import { spacing } from '../theme';
import { FieldFrame, type FieldProps } from './field-frame';

// maxLength is excluded because it breaks Pinyin composition on iOS.
type TextFieldProps = FieldProps<string> & Omit<TextBoxProps, 'value' | 'onChange' | 'maxLength'>;

export function TextField({ label, hint, link, error, onChange, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} link={link} error={error}>
      <TextBox aria-label={label} isInvalid={Boolean(error)} onChangeText={(text) => onChange(text)} {...inputProps} />
    </FieldFrame>
  );
}

export function EmailField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const t = useTranslate();
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? EyeOff : Eye}
      color="textSecondary"
      label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField secureTextEntry={!isVisible} autoCapitalize="none" autoCorrect={false} trailing={toggle} {...props} />
  );
}

// The iOS decimal pad has no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Its value is the typed text. Convert it with `toNumberInput` in the form's `toInput`. */
export function NumberField({
  unit,
  isSigned,
  ...props
}: TextFieldProps & { unit?: string; isSigned?: boolean }): ReactElement {
  const unitLabel = unit ? (
    <Text color="textSecondary" style={{ paddingRight: spacing.lg }}>
      {unit}
    </Text>
  ) : null;
  return <TextField keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'} trailing={unitLabel} {...props} />;
}

/** Empty text gives undefined. Unreadable text gives NaN, which every number schema rejects. */
export function toNumberInput(text: string): number | undefined {
  return text.trim() === '' ? undefined : (parseDecimal(text) ?? NaN);
}
