import type { PropsWithChildren, ReactElement } from 'react';
import { Row } from '../layout';
import { Text } from '../text';

export interface StatusDetail {
  /** A deadline or an age. */
  detail?: string;
  isUrgent?: boolean;
}

/** The last line of a list row: badges as `children`, then the deadline. */
export function StatusLine({ detail, isUrgent, children }: PropsWithChildren<StatusDetail>): ReactElement {
  return (
    <Row wrap style={{ columnGap: 6, rowGap: 4, marginTop: 3 }}>
      {children}
      <Text
        variant={isUrgent ? 'badge' : 'caption'}
        color={isUrgent ? 'danger' : 'textSecondary'}
        style={{ marginLeft: 'auto' }}
      >
        {detail}
      </Text>
    </Row>
  );
}
