import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Button } from '../button';
import type { IconComponent } from '../icon';
import { PickerSheet, type PickerContent } from '../sheets/picker-sheet';
import { FieldFrame, type FieldProps } from './field-frame';
import { PickerButton } from './picker-button';

interface SelectOptions<Value> extends PickerContent<Value> {
  icon?: IconComponent;
  placeholder?: string;
}

export interface SelectFieldProps<Value> extends FieldProps<Value | null>, SelectOptions<Value> {
  /** The picker offers to clear the value. */
  isOptional?: boolean;
}

export function SelectField<Value>(props: SelectFieldProps<Value>): ReactElement {
  const { label, options, value, onChange, error, isOptional } = props;
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value | null): void {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <FieldFrame hint={isOptional ? t('common.optional') : undefined} {...props}>
      <PickerButton
        {...props}
        valueText={options.find((option) => option.value === value)?.label}
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          {...props}
          title={label}
          selectedValues={value === null ? [] : [value]}
          footer={
            isOptional &&
            value !== null && <Button variant="secondary" label={t('common.clear')} onPress={() => selectValue(null)} />
          }
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export type MultiSelectFieldProps<Value> = FieldProps<Value[]> & SelectOptions<Value>;

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((candidate) => candidate !== value) : [...values, value];
}

export function MultiSelectField<Value>(props: MultiSelectFieldProps<Value>): ReactElement {
  const { label, options, value, onChange, error } = props;
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = options.filter((option) => value.includes(option.value)).map((option) => option.label);
  return (
    <FieldFrame {...props}>
      <PickerButton
        {...props}
        valueText={selectedLabels.join(t('common.listSeparator'))}
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          {...props}
          title={label}
          isMultiple
          selectedValues={value}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
          onSelect={(selectedValue) => onChange(toggleValue(value, selectedValue))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
