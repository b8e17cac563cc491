import type { ReactElement } from 'react';
import { Card } from './card';
import { Column } from './layout';
import { Text } from './text';

export interface Fact {
  label: string;
  value: string | false | null | undefined;
}

/** Renders nothing for an empty value. */
export function FactLine({ label, value }: Fact): ReactElement | null {
  if (!value) return null;
  return (
    <Column gap="none">
      <Text variant="secondary">{label}</Text>
      <Text selectable>{value}</Text>
    </Column>
  );
}

/** A card of labelled values. It omits the empty ones. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement | null {
  if (!facts.some((fact) => fact.value)) return null;
  return (
    <Card>
      {facts.map((fact) => (
        <FactLine key={fact.label} {...fact} />
      ))}
    </Card>
  );
}
