import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../theme';

export function LegendSwatch({ color }: { color: ColorName }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: colors[color] }} />;
}
