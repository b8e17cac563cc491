import { getMonthPeriod, getYearPeriod, type Period } from '@plant-safety/domain/exports/export-periods';
import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import type { Translate } from '@plant-safety/locales/translator';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { DateField } from '../../ui/forms/date-time-fields';
import type { FieldBinding } from '../../ui/forms/field-frame';
import { SelectField } from '../../ui/forms/select-field';

interface PeriodPreset {
  label: string;
  period: Period | null;
}

const NAMED_MONTH_COUNT = 23;

function listPresets(today: LocalDate, t: Translate): PeriodPreset[] {
  return [
    { label: t('exports.period.thisMonth'), period: getMonthPeriod(today, 0) },
    { label: t('exports.period.lastMonth'), period: getMonthPeriod(today, -1) },
    { label: t('exports.period.thisYear'), period: getYearPeriod(today, 0) },
    { label: t('exports.period.lastYear'), period: getYearPeriod(today, -1) },
    { label: t('exports.period.allTime'), period: null },
  ];
}

/** The months before last month, latest first. */
function listMonthPresets(today: LocalDate, t: Translate): PeriodPreset[] {
  const monthNames = t('time.monthNames').split(' ');
  return Array.from({ length: NAMED_MONTH_COUNT }, (_, index) => {
    const period = getMonthPeriod(today, -2 - index);
    const start = new Date(period.from);
    const parameters = { month: monthNames[start.getUTCMonth()] ?? '', year: start.getUTCFullYear() };
    return { label: t('exports.period.month', parameters), period };
  });
}

export function isPeriodReversed(period: Period | null): boolean {
  return period !== null && period.to < period.from;
}

function CustomPeriodFields({ value, onChange }: FieldBinding<Period>): ReactElement {
  const t = useTranslate();
  return (
    <>
      <DateField
        label={t('common.filters.from')}
        value={value.from}
        onChange={(from) => from && onChange({ ...value, from })}
      />
      <DateField
        label={t('common.filters.to')}
        value={value.to}
        error={isPeriodReversed(value) ? t('common.filters.reversed') : undefined}
        onChange={(to) => to && onChange({ ...value, to })}
      />
    </>
  );
}

/** A null value means all time. */
export function PeriodField({ value, onChange }: FieldBinding<Period | null>): ReactElement {
  const t = useTranslate();
  const { today, formatDate } = useTimeFormatter();
  const [isCustom, setIsCustom] = useState(false);
  const customPreset: PeriodPreset = { label: t('exports.period.custom'), period: value ?? getMonthPeriod(today, 0) };
  const presets = [...listPresets(today, t), customPreset, ...listMonthPresets(today, t)];
  const matchingPreset = presets.find(
    (preset) => preset !== customPreset && preset.period?.from === value?.from && preset.period?.to === value?.to,
  );
  const selectedPreset = isCustom || !matchingPreset ? customPreset : matchingPreset;
  const hasDateFields = selectedPreset === customPreset;

  function selectPreset(label: string | null): void {
    const preset = presets.find((candidate) => candidate.label === label) ?? customPreset;
    setIsCustom(preset === customPreset);
    onChange(preset.period);
  }

  return (
    <>
      <SelectField
        label={t('exports.period.label')}
        hint={value && !hasDateFields ? `${formatDate(value.from)} – ${formatDate(value.to)}` : undefined}
        icon={CalendarRange}
        options={presets.map(({ label }) => ({ value: label, label }))}
        value={selectedPreset.label}
        onChange={selectPreset}
      />
      {value && hasDateFields && <CustomPeriodFields value={value} onChange={onChange} />}
    </>
  );
}
