import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTranslate } from '../../session/use-account';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const RING_SIZES = {
  small: { diameter: 48, strokeWidth: 4, textVariant: 'label' },
  large: { diameter: 164, strokeWidth: 14, textVariant: 'reading' },
} as const;

interface ScoreRingProps {
  /** 0 to 100. */
  score: number;
  passed: boolean;
  size: keyof typeof RING_SIZES;
}

export function ScoreRing({ score, passed, size }: ScoreRingProps): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const { diameter, strokeWidth, textVariant } = RING_SIZES[size];
  const circle = { cx: diameter / 2, cy: diameter / 2, r: (diameter - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={t('training.result.score', { score })}
      style={[styles.container, { width: diameter, height: diameter }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          {score > 0 && (
            <Circle
              {...circle}
              stroke={passed ? colors.success : colors.danger}
              strokeLinecap="round"
              strokeDasharray={[(circumference * score) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant={textVariant} allowFontScaling={false}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
