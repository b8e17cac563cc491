import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import type { KeyboardService } from '../services/app-services';

/** The height of a screen's footer, which stays above the keyboard, plus one line for a field's error. */
const FOCUSED_FIELD_OFFSET = 150;

export const nativeKeyboard: KeyboardService = {
  Provider: ({ children }) => <KeyboardProvider>{children}</KeyboardProvider>,
  ScrollView: (props) => <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_OFFSET} {...props} />,
  AvoidingView: (props) => <KeyboardAvoidingView behavior="padding" {...props} />,
  StickyView: KeyboardStickyView,
};
