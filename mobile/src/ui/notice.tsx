import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, spacing, toneColorNames, touchTarget, useTheme, type Tone } from './theme';
import { Touchable } from './touchable';

interface NoticeProps {
  tone: Tone | 'inverse';
  icon: IconComponent;
  title: string;
  text?: string | null;
  onPress?(): void;
}

const INVERSE_COLORS = { foreground: 'background', background: 'text' } as const;

/** A full-width message about the state of a record or of the app. */
export function Notice({ tone, icon, title, text, onPress }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tone === 'inverse' ? INVERSE_COLORS : toneColorNames[tone];
  const content = (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
      <Column fill gap="none">
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {text ? (
          <Text variant="secondary" color={foreground}>
            {text}
          </Text>
        ) : null}
      </Column>
      {onPress && <Icon icon={ChevronRight} color={foreground} />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: touchTarget.minimum,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
});
