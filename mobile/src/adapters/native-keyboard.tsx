import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { KeyboardService } from '../services/app-services';
import { spacing } from '../ui/theme';

/** The height of a screen's footer, which stays above the keyboard, plus one line for a field's error. */
const FOCUSED_FIELD_OFFSET = 150;

/** A footer's padding for the home indicator goes behind the keyboard. */
function StickyView(props: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: Math.max(bottom - spacing.md, 0) }} {...props} />;
}

export const nativeKeyboard: KeyboardService = {
  Provider: ({ children }) => <KeyboardProvider>{children}</KeyboardProvider>,
  ScrollView: (props) => <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_OFFSET} {...props} />,
  AvoidingView: (props) => <KeyboardAvoidingView behavior="padding" {...props} />,
  StickyView,
};
