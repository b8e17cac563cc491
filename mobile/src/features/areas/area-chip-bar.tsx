import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { ChipBar } from '../../ui/chips';
import type { FieldBinding } from '../../ui/forms/field-frame';
import { useActiveAreas } from './use-areas';

/** Selects an area id, or null for all areas. */
export function AreaChipBar({ value, onChange }: FieldBinding<string | null>): ReactElement | null {
  const t = useTranslate();
  const areas = useActiveAreas();
  if (areas.length < 2 && value === null) return null;
  const options = [
    { value: null, label: t('areas.all') },
    ...areas.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <ChipBar options={options} value={value} onChange={onChange} />;
}
