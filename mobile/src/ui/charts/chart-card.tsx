import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../card';
import { Row } from '../layout';
import { Text } from '../text';
import { createThemedStyles, type ColorName } from '../theme';
import { LinePlot, type LinePlotProps } from './line-plot';

interface ChartCardProps extends Omit<LinePlotProps, 'onTouchIndexChange'> {
  title: string;
  /** The latest value. */
  summary?: string;
  summaryColor?: ColorName;
  /** Covers the heading during a touch, so that the plot never moves under the finger. */
  getReadout(index: number): string;
}

/** A line chart with axes and a touch read-out. `children` follow the chart. */
export function ChartCard({
  title,
  summary,
  summaryColor,
  getReadout,
  children,
  ...plotProps
}: PropsWithChildren<ChartCardProps>): ReactElement {
  const styles = useStyles();
  const [touchIndex, setTouchIndex] = useState(-1);
  const isTouched = touchIndex >= 0 && touchIndex < plotProps.values.length;
  return (
    <Card>
      <Row align="flex-start">
        <Text variant="bodyStrong" fill>
          {title}
        </Text>
        <Text variant="bodyStrong" color={summaryColor}>
          {summary}
        </Text>
        {isTouched && (
          <View style={[StyleSheet.absoluteFill, styles.readout]}>
            <Text variant="bodyStrong" color="brand" numberOfLines={1} adjustsFontSizeToFit>
              {getReadout(touchIndex)}
            </Text>
          </View>
        )}
      </Row>
      {plotProps.values.length > 1 && (
        <View accessible role="img" aria-label={title}>
          <LinePlot {...plotProps} onTouchIndexChange={setTouchIndex} />
        </View>
      )}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({ readout: { backgroundColor: colors.surface } }));
