import type { ReactElement } from 'react';
import { Card } from './card';
import { Column } from './layout';
import { Text } from './text';

export interface Fact {
  label: string;
  value: string | false | null | undefined;
}

/** A card of labelled values. It omits the empty ones. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement | null {
  const presentFacts = facts.filter((fact) => fact.value);
  if (presentFacts.length === 0) return null;
  return (
    <Card>
      {presentFacts.map(({ label, value }) => (
        <Column key={label} gap="none">
          <Text variant="secondary">{label}</Text>
          <Text selectable>{value}</Text>
        </Column>
      ))}
    </Card>
  );
}
