import type { PropsWithChildren, ReactElement } from 'react';
import { Row } from '../layout';
import { Text } from '../text';
import { spacing } from '../theme';

/** A list row's subtitle followed by badges, which wrap below it and so never narrow the title. */
export function BadgeLine({ text, children }: PropsWithChildren<{ text: string }>): ReactElement {
  return (
    <Row wrap style={{ rowGap: spacing.xs }}>
      <Text variant="secondary">{text}</Text>
      {children}
    </Row>
  );
}
