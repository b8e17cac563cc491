import { timeZoneMessages } from '@plant-safety/locales/features/time-zones';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import type { FieldBinding } from '../../ui/forms/field-frame';
import { SelectField } from '../../ui/forms/select-field';

function isListedTimeZone(timeZone: string): timeZone is keyof typeof timeZoneMessages {
  return timeZone in timeZoneMessages;
}

/** Offers the current value and the device's time zone first, also when they are not listed. */
export function TimeZoneField({ value, onChange, error }: FieldBinding<string>): ReactElement {
  const t = useTranslate();
  const { deviceTimeZone } = useServices();
  const timeZones = [...new Set([value, deviceTimeZone, ...Object.keys(timeZoneMessages)])];
  return (
    <SelectField
      label={t('plants.timeZone')}
      icon={Globe}
      options={timeZones.map((timeZone) => ({
        value: timeZone,
        label: isListedTimeZone(timeZone)
          ? t(`plants.timeZones.${timeZone}`)
          : timeZone.replaceAll('_', ' ').replaceAll('/', ' · '),
      }))}
      value={value}
      error={error}
      onChange={(timeZone) => onChange(timeZone ?? value)}
    />
  );
}
