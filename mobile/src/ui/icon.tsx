import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toneColorNames, useTheme, type ColorName, type Tone } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's root bundles every icon. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'textSecondary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 40,
}: {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColorNames[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background] };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}
