import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import { curveLinear } from 'd3-shape';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { LineChart } from 'react-native-wagmi-charts';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { createThemedStyles, spacing, typography, useTheme, type ColorName } from '../theme';
import type { ValueRange } from './chart-axis';

export interface LinePlotProps {
  /** At least two, evenly spaced. */
  values: number[];
  /** Draws `values` as bars instead of a line. */
  hasBars?: boolean;
  /** A second line with as many values. */
  comparison?: { values: number[]; color: ColorName };
  range: ValueRange;
  /** Follows each label of the value axis, such as "%". */
  axisSuffix?: string;
  limits?: { value: number; label: string }[];
  lastPointColor?: ColorName;
  getAxisLabel(index: number): string;
  /** The index under the finger, or -1. */
  onTouchIndexChange(index: number): void;
}

const PLOT_HEIGHT = 124;
const GUTTER = typography.caption.lineHeight / 2;
/** react-native-wagmi-charts subtracts this from its height for its own axis, which is unused here. */
const LIBRARY_AXIS_HEIGHT = 40;
const POINT_SIZE = 10;
const BAR_WIDTH = 6;
/** A shorter touch scrolls the screen. */
const TOUCH_DELAY_MS = 150;
const PATH_PROPS = {
  width: 2,
  showInactivePath: false,
  pathProps: { isTransitionEnabled: false },
  // The library's clip animation lasts 0 ms during a touch, which can divide by zero.
  animationProps: { reduceMotion: ReduceMotion.Always },
};

interface SeriesLayerProps extends PropsWithChildren, Pick<LinePlotProps, 'values' | 'range'> {
  width: number;
  onTouchIndexChange?(index: number): void;
}

function SeriesLayer({ values, range, width, onTouchIndexChange, children }: SeriesLayerProps): ReactElement {
  const points = useMemo(() => values.map((value, timestamp) => ({ timestamp, value })), [values]);
  return (
    <LineChart.Provider data={points} yRange={range} onCurrentIndexChange={onTouchIndexChange}>
      <LineChart
        style={StyleSheet.absoluteFill}
        width={width}
        height={PLOT_HEIGHT + LIBRARY_AXIS_HEIGHT}
        yGutter={GUTTER}
        shape={curveLinear}
      >
        {children}
      </LineChart>
    </LineChart.Provider>
  );
}

function IndexAxis({
  lastIndex,
  getAxisLabel,
}: Pick<LinePlotProps, 'getAxisLabel'> & { lastIndex: number }): ReactElement {
  const labelProps = { variant: 'caption', fill: true, allowFontScaling: false } as const;
  return (
    <Row gap="none">
      <Text {...labelProps}>{getAxisLabel(0)}</Text>
      {lastIndex > 1 && (
        <Text {...labelProps} align="center">
          {getAxisLabel(Math.round(lastIndex / 2))}
        </Text>
      )}
      <Text {...labelProps} align="right">
        {getAxisLabel(lastIndex)}
      </Text>
    </Row>
  );
}

export function LinePlot({
  values,
  hasBars,
  comparison,
  range,
  axisSuffix = '',
  limits = [],
  lastPointColor = 'brand',
  getAxisLabel,
  onTouchIndexChange,
}: LinePlotProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const ticks = [range.max, (range.min + range.max) / 2, range.min];
  const lastIndex = values.length - 1;

  function getTop(value: number): number {
    return GUTTER + ((range.max - value) / (range.max - range.min)) * (PLOT_HEIGHT - 2 * GUTTER);
  }

  return (
    <Row align="flex-start">
      <Column gap="none" align="flex-end" justify="space-between" style={styles.plot}>
        {ticks.map((tick) => (
          <Text key={tick} variant="caption" allowFontScaling={false}>
            {formatDecimal(tick) + axisSuffix}
          </Text>
        ))}
      </Column>
      <Column fill gap="none">
        <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {ticks.map((tick) => (
            <View key={tick} style={[styles.gridLine, { top: getTop(tick) }]} />
          ))}
          {hasBars &&
            values.map((value, index) => (
              <View key={index} style={[styles.bar, { left: (width * index) / lastIndex, top: getTop(value) }]} />
            ))}
          {width > 0 && comparison && (
            <SeriesLayer values={comparison.values} range={range} width={width}>
              <LineChart.Path color={colors[comparison.color]} {...PATH_PROPS} />
            </SeriesLayer>
          )}
          {width > 0 && (
            <SeriesLayer values={values} range={range} width={width} onTouchIndexChange={onTouchIndexChange}>
              {!hasBars && (
                <LineChart.Path color={colors.brand} {...PATH_PROPS}>
                  <LineChart.Gradient color={colors.brand} />
                  {limits.map(({ value }) => (
                    <LineChart.HorizontalLine
                      key={value}
                      at={{ value }}
                      color={colors.danger}
                      lineProps={{ strokeWidth: 1 }}
                    />
                  ))}
                </LineChart.Path>
              )}
              <LineChart.CursorCrosshair color={colors.brand} minDurationMs={TOUCH_DELAY_MS} />
            </SeriesLayer>
          )}
          {limits.map(({ value, label }) => (
            <Text
              key={value}
              variant="caption"
              color="danger"
              allowFontScaling={false}
              style={[styles.limitLabel, { top: getTop(value) - 2 * GUTTER - 1 }]}
            >
              {label}
            </Text>
          ))}
          {!hasBars && (
            <View
              style={[
                styles.lastPoint,
                {
                  top: getTop(values[lastIndex] ?? range.min) - POINT_SIZE / 2,
                  backgroundColor: colors[lastPointColor],
                },
              ]}
            />
          )}
        </View>
        <IndexAxis lastIndex={lastIndex} getAxisLabel={getAxisLabel} />
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plot: { height: PLOT_HEIGHT },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  bar: {
    position: 'absolute',
    bottom: GUTTER,
    width: BAR_WIDTH,
    marginLeft: -BAR_WIDTH / 2,
    borderRadius: 2,
    backgroundColor: colors.brand,
  },
  limitLabel: { position: 'absolute', left: spacing.xs, pointerEvents: 'none' },
  lastPoint: {
    position: 'absolute',
    right: -POINT_SIZE / 2,
    width: POINT_SIZE,
    height: POINT_SIZE,
    borderRadius: POINT_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.surface,
    pointerEvents: 'none',
  },
}));
