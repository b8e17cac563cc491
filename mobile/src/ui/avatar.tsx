import type { ReactElement } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

/** "Li Wei" gives "LW", and a Chinese name gives its family name. */
function getInitials(name: string): string {
  const nameParts = name.trim().split(/\s+/).slice(0, 2);
  return nameParts
    .map((part) => [...part][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactElement {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.brandSurface };
  return (
    <Column aria-hidden align="center" justify="center" style={shape}>
      <Text variant={size > 48 ? 'title' : 'badge'} color="brand" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}
