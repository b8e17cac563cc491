import type { PropsWithChildren, ReactElement } from 'react';
import { Column } from './layout';
import { spacing } from './theme';

/** The search field and chips that stay above a `CardList`. */
export function ListToolbar({ children }: PropsWithChildren): ReactElement {
  return <Column style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>{children}</Column>;
}
