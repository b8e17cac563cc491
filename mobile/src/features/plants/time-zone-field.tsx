import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import type { FieldBinding } from '../../ui/forms/field-frame';
import { SelectField } from '../../ui/forms/select-field';

// Hermes cannot list its time zones. The device's own zone is always offered too.
const CITIES_BY_REGION = {
  Asia: 'Shanghai Urumqi Hong_Kong Taipei Singapore Tokyo Seoul Bangkok Jakarta Manila Dhaka Kolkata Karachi Almaty Dubai Tehran Riyadh',
  Europe: 'London Amsterdam Berlin Paris Madrid Rome Warsaw Athens Istanbul Moscow',
  America: 'New_York Chicago Denver Phoenix Los_Angeles Toronto Mexico_City Bogota Santiago Sao_Paulo',
  Africa: 'Cairo Casablanca Johannesburg Lagos Nairobi',
  Australia: 'Perth Adelaide Brisbane Sydney',
  Pacific: 'Auckland',
};

const TIME_ZONES = Object.entries(CITIES_BY_REGION).flatMap(([region, cities]) =>
  cities.split(' ').map((city) => `${region}/${city}`),
);

export function TimeZoneField({ value, onChange, error }: FieldBinding<string>): ReactElement {
  const t = useTranslate();
  const { deviceTimeZone } = useServices();
  const timeZones = [...new Set([value, deviceTimeZone, ...TIME_ZONES, 'UTC'])];
  return (
    <SelectField
      label={t('plants.timeZone')}
      icon={Globe}
      options={timeZones.map((timeZone) => ({
        value: timeZone,
        label: timeZone.replaceAll('_', ' ').replaceAll('/', ' · '),
      }))}
      value={value}
      error={error}
      onChange={(timeZone) => onChange(timeZone ?? value)}
    />
  );
}
