import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from './theme';

/** One bar for each step. It is decorative: the screen states the progress in text. */
export function SegmentedProgress({ segmentColors }: { segmentColors: ColorName[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ flexDirection: 'row', gap: segmentColors.length > 24 ? 1 : 4 }}>
      {segmentColors.map((color, index) => (
        <View key={index} style={{ flex: 1, height: 6, borderRadius: 3, backgroundColor: colors[color] }} />
      ))}
    </View>
  );
}
