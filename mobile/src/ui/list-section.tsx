import { Children, type ComponentProps, type ReactElement } from 'react';
import { ListCard } from './card';
import { Section } from './section';

/** A heading and a card with `children` as its rows. It renders nothing without a row. */
export function ListSection({ children, ...sectionProps }: ComponentProps<typeof Section>): ReactElement | null {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Section {...sectionProps}>
      <ListCard>{children}</ListCard>
    </Section>
  );
}
