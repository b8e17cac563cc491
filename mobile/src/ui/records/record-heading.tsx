import type { PropsWithChildren, ReactElement } from 'react';
import { Column, Row } from '../layout';
import { Text } from '../text';

/** The top of a detail screen. `children` are its badges. */
export function RecordHeading({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle?: string }>): ReactElement {
  return (
    <Column gap="xs">
      <Row wrap>{children}</Row>
      <Text role="heading" variant="title" selectable>
        {title}
      </Text>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
    </Column>
  );
}
