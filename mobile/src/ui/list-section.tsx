import { Children, type ComponentProps, type ReactElement } from 'react';
import { Card, ListCard } from './card';
import { Section } from './section';
import { Text } from './text';

interface ListSectionProps extends ComponentProps<typeof Section> {
  /** Replaces the rows when there is none. Without it, an empty section renders nothing. */
  emptyText?: string;
}

/** A heading and a card with `children` as its rows. */
export function ListSection({ emptyText, children, ...sectionProps }: ListSectionProps): ReactElement | null {
  const hasRows = Children.toArray(children).length > 0;
  if (!hasRows && !emptyText) return null;
  return (
    <Section {...sectionProps}>
      {hasRows ? (
        <ListCard>{children}</ListCard>
      ) : (
        <Card>
          <Text color="textSecondary">{emptyText}</Text>
        </Card>
      )}
    </Section>
  );
}
