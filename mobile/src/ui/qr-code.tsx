import type { ReactElement } from 'react';
import { View } from 'react-native';
import SvgQrCode from 'react-native-qrcode-svg';
import { radius } from './theme';

/** Black on white in both themes, which every scanner reads. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ alignSelf: 'center', borderRadius: radius.control, overflow: 'hidden' }}
    >
      <SvgQrCode value={text} size={220} quietZone={28} />
    </View>
  );
}
