import type { ReactElement } from 'react';
import { Column, Row } from '../../ui/layout';
import { SegmentedProgress } from '../../ui/segmented-progress';
import { Text } from '../../ui/text';

/** Labelled bars. It is decorative: the screen's content tells the stage too. */
export function StageProgress({ labels, reachedCount }: { labels: string[]; reachedCount: number }): ReactElement {
  return (
    <Column aria-hidden gap="xs">
      <SegmentedProgress segmentColors={labels.map((_, index) => (index < reachedCount ? 'brand' : 'border'))} />
      <Row gap="xs" align="flex-start">
        {labels.map((label, index) => (
          <Text key={label} fill variant={index === reachedCount - 1 ? 'badge' : 'caption'}>
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
