import type { ReactElement } from 'react';
import { Card } from './card';
import { Column, Row } from './layout';
import { Text } from './text';

/** A few labelled numbers side by side. */
export function StatisticCard({
  statistics,
}: {
  statistics: { label: string; value: string | number }[];
}): ReactElement {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        {statistics.map(({ label, value }) => (
          <Column key={label} accessible fill gap="none">
            <Text variant="largeTitle">{value}</Text>
            <Text variant="secondary">{label}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
