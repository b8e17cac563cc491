import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import type { Limits } from '@plant-safety/domain/rounds/reading-limits';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import type { FieldBinding } from '../../ui/forms/field-frame';
import { NumberField, TextField, toNumberInput } from '../../ui/forms/text-field';
import { Column, Row } from '../../ui/layout';

export type LimitValues = Record<keyof Limits, string>;

interface LimitFieldsProps {
  /** Binds the form's field `name` and renders `renderInput` with that binding. */
  renderField(name: keyof Limits, renderInput: (binding: FieldBinding<string>) => ReactElement): ReactElement;
}

const BOUND_NAMES = ['min', 'max'] as const;

export function toLimitValues({ unit, min, max }: Limits): LimitValues {
  return { unit: unit ?? '', min: min === null ? '' : formatDecimal(min), max: max === null ? '' : formatDecimal(max) };
}

export function toLimitInput({ unit, min, max }: LimitValues): Partial<Limits> {
  return { unit, min: toNumberInput(min), max: toNumberInput(max) };
}

export function LimitFields({ renderField }: LimitFieldsProps): ReactElement {
  const t = useTranslate();
  return (
    <>
      <Row align="flex-start">
        {BOUND_NAMES.map((name) => (
          <Column key={name} fill>
            {renderField(name, (binding) => (
              <NumberField label={t(`routes.checkpoint.${name}`)} isSigned {...binding} />
            ))}
          </Column>
        ))}
      </Row>
      {renderField('unit', (binding) => (
        <TextField label={t('routes.checkpoint.unit')} autoCapitalize="none" autoCorrect={false} {...binding} />
      ))}
    </>
  );
}
