import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import type { Limits } from '@plant-safety/domain/rounds/reading-limits';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/text';
import { createThemedStyles, useTheme, type ColorName } from '../../../ui/theme';

/** The positions of the two limits on the bar. */
const MIN_PERCENT = 20;
const MAX_PERCENT = 80;
const MARKER_SIZE = 20;
const LABEL_WIDTH = 90;

function getMarkerPercent(reading: number, { min, max }: Limits): number {
  // With one limit, the scale is that limit's magnitude.
  const span = (min !== null && max !== null ? max - min : Math.abs(min ?? max ?? 0)) || 1;
  const start = min ?? (max ?? 0) - span;
  const percent = MIN_PERCENT + ((reading - start) / span) * (MAX_PERCENT - MIN_PERCENT);
  return Math.min(97, Math.max(3, percent));
}

export function RangeBar({
  limits,
  reading,
  markerColor,
}: {
  limits: Limits;
  reading: number | null;
  markerColor: ColorName;
}): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { min, max } = limits;
  if (min === null && max === null) return null;
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track}>
        <View
          style={[
            styles.normalRange,
            { left: `${min === null ? 0 : MIN_PERCENT}%`, right: `${max === null ? 0 : 100 - MAX_PERCENT}%` },
          ]}
        />
      </View>
      {min !== null && (
        <Text variant="caption" allowFontScaling={false} style={[styles.label, { left: `${MIN_PERCENT}%` }]}>
          {formatDecimal(min)}
        </Text>
      )}
      {max !== null && (
        <Text variant="caption" allowFontScaling={false} style={[styles.label, { left: `${MAX_PERCENT}%` }]}>
          {formatDecimal(max)}
        </Text>
      )}
      {reading !== null && (
        <View
          style={[
            styles.marker,
            { left: `${getMarkerPercent(reading, limits)}%`, backgroundColor: colors[markerColor] },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { height: 38 },
  track: { height: 10, marginTop: 5, overflow: 'hidden', borderRadius: 5, backgroundColor: colors.surfaceMuted },
  normalRange: { position: 'absolute', top: 0, bottom: 0, opacity: 0.6, backgroundColor: colors.success },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
