import type { ReactElement } from 'react';
import { View } from 'react-native';
import SvgQrCode from 'react-native-qrcode-svg';
import { radius } from './theme';

/** Black on white in both themes, which every scanner reads. */
export function QrCode({ text, label, size = 220 }: { text: string; label: string; size?: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ alignSelf: 'center', borderRadius: radius.control, overflow: 'hidden' }}
    >
      <SvgQrCode value={text} size={size} quietZone={size / 8} />
    </View>
  );
}
