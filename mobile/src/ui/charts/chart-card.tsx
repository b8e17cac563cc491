import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Card } from '../card';
import { Row } from '../layout';
import { Text } from '../text';
import type { ColorName } from '../theme';
import { LinePlot, type LinePlotProps } from './line-plot';

interface ChartCardProps extends Omit<LinePlotProps, 'onTouchIndexChange'> {
  title: string;
  /** The latest value. The read-out replaces it during a touch. */
  summary: string;
  summaryColor?: ColorName;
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
  const [touchIndex, setTouchIndex] = useState(-1);
  const isTouched = touchIndex >= 0 && touchIndex < plotProps.values.length;
  return (
    <Card>
      <Row align="flex-start">
        <Text variant="bodyStrong" fill>
          {title}
        </Text>
        <Text variant="bodyStrong" color={isTouched ? 'brand' : summaryColor}>
          {isTouched ? getReadout(touchIndex) : summary}
        </Text>
      </Row>
      {plotProps.values.length > 1 && <LinePlot {...plotProps} onTouchIndexChange={setTouchIndex} />}
      {children}
    </Card>
  );
}
