import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecords } from '../../session/use-records';
import { Button } from '../button';
import { compareNames } from '../compare-text';
import { DateField } from '../forms/date-time-fields';
import { SelectField } from '../forms/select-field';
import { Row } from '../layout';
import { Sheet } from '../sheets/sheet';
import { Text } from '../text';

export interface ListFilters {
  areaId: string | null;
  from: LocalDate | null;
  to: LocalDate | null;
}

export const EMPTY_FILTERS: ListFilters = { areaId: null, from: null, to: null };

interface ListFilterSheetProps {
  filters: ListFilters;
  hasArea: boolean;
  hasDates: boolean;
  timeLabel?: string;
  onChange(filters: ListFilters): void;
  onClose(): void;
}

export function ListFilterSheet({
  filters,
  hasArea,
  hasDates,
  timeLabel,
  onChange,
  onClose,
}: ListFilterSheetProps): ReactElement {
  const t = useTranslate();
  const areaOptions = [...useStoredRecords('area')]
    .sort(compareNames)
    .map(({ id, name }) => ({ value: id, label: name }));
  const isPeriodReversed = filters.from !== null && filters.to !== null && filters.to < filters.from;
  const footer = (
    <Row>
      <Button fill variant="secondary" label={t('common.filters.reset')} onPress={() => onChange(EMPTY_FILTERS)} />
      <Button fill label={t('common.done')} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title={t('common.filters.title')} footer={footer} onClose={onClose}>
      {hasArea && (
        <SelectField
          label={t('areas.area')}
          icon={MapPin}
          placeholder={t('areas.all')}
          isOptional
          options={areaOptions}
          value={filters.areaId}
          onChange={(areaId) => onChange({ ...filters, areaId })}
        />
      )}
      {hasDates && (
        <>
          {timeLabel ? (
            <Text role="heading" variant="heading">
              {timeLabel}
            </Text>
          ) : null}
          <DateField
            label={t('common.filters.from')}
            isOptional
            value={filters.from}
            onChange={(from) => onChange({ ...filters, from })}
          />
          <DateField
            label={t('common.filters.to')}
            isOptional
            value={filters.to}
            error={isPeriodReversed ? t('common.filters.reversed') : undefined}
            onChange={(to) => onChange({ ...filters, to })}
          />
        </>
      )}
    </Sheet>
  );
}
