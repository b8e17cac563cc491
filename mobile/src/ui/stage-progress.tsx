import type { ReactElement } from 'react';
import { Column, Row } from './layout';
import { SegmentedProgress } from './segmented-progress';
import { Text } from './text';

// Four larger labels do not fit in 320 pt.
const MAX_LABEL_SCALE = 1.15;

/** Labelled bars. It is decorative: the screen's content tells the stage too. */
export function StageProgress({ labels, reachedCount }: { labels: string[]; reachedCount: number }): ReactElement {
  return (
    <Column aria-hidden gap="xs">
      <SegmentedProgress segmentColors={labels.map((_, index) => (index < reachedCount ? 'brand' : 'border'))} />
      <Row gap="xs" align="flex-start">
        {labels.map((label, index) => (
          <Text
            key={label}
            fill
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            variant={index === reachedCount - 1 ? 'badge' : 'caption'}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
