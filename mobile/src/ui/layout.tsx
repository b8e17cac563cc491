import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's free space. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...props }: LayoutProps): ReactElement {
  const layoutStyle = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
