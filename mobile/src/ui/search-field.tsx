import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslate } from '../session/use-account';
import { IconButton } from './button';
import { Icon } from './icon';
import { TextBox } from './text-box';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const t = useTranslate();
  return (
    <TextBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} />}
      trailing={
        value !== '' && (
          <IconButton icon={X} color="textSecondary" label={t('common.clear')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
