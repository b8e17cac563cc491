import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { monospaceFont, radius, spacing, toneColorNames, useTheme, type Tone } from './theme';

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColorNames[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

/** An equipment tag. */
export function TagBadge({ tag }: { tag: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row style={[styles.badge, styles.tag, { backgroundColor: colors.surfaceMuted }]}>
      <Text variant="badge" numberOfLines={1} style={styles.tagText}>
        {tag}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.badge },
  tag: { paddingHorizontal: 6, paddingVertical: 3 },
  tagText: { fontFamily: monospaceFont, fontSize: 13, fontWeight: '700' },
});
