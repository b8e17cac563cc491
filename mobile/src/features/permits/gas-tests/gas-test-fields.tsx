import { parseDecimal } from '@plant-safety/domain/numbers/decimal-text';
import {
  getGasLimits,
  getStrictestLelClass,
  isWithinLimits,
  type GasLimits,
} from '@plant-safety/domain/permits/gas-limits';
import {
  LEL_CLASSES,
  TOXIC_GASES,
  type Gas,
  type LelClass,
  type ToxicGas,
} from '@plant-safety/domain/permits/gas-test-schema';
import type { GasTestScope } from '@plant-safety/domain/permits/gas-test-status';
import { addDuration, MINUTE_MS } from '@plant-safety/domain/time/instant';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { useAccount, useTranslate } from '../../../session/use-account';
import { useSession } from '../../../session/use-session';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { Chip, ChipBar } from '../../../ui/chips';
import { FieldError, FieldFrame, type FieldBinding } from '../../../ui/forms/field-frame';
import { NumberField, TextField } from '../../../ui/forms/text-field';
import { getSchemaMessages, type FieldMessages } from '../../../ui/forms/validation-messages';
import { Row } from '../../../ui/layout';
import { CheckRow } from '../../../ui/list-row';
import { PickerSheet } from '../../../ui/sheets/picker-sheet';
import {
  createGasTestFormSchema,
  getOldestEntryTime,
  hasFullAnalysis,
  hasOxygenOrToxicReading,
  listSamplePoints,
  setGasReading,
  toGasTestInput,
  type GasTestValues,
} from './gas-test-values';

const SAMPLE_AGES_MINUTES = [0, 5, 10, 20];

interface ReadingFieldProps extends FieldBinding<string> {
  gas: Gas;
  /** Null while the flammable limit is unknown. */
  limits: GasLimits | null;
  ref?: Ref<TextInput>;
}

function ReadingField({ gas, limits, ...binding }: ReadingFieldProps): ReactElement {
  const t = useTranslate();
  const value = parseDecimal(binding.value);
  const isOutsideLimits = limits !== null && value !== null && !isWithinLimits(value, limits);
  return (
    <NumberField
      {...binding}
      label={t(`permits.gases.${gas}`)}
      hint={limits ? t(limits.min > 0 ? 'permits.gasTest.range' : 'permits.gasTest.maximum', { ...limits }) : undefined}
      unit={limits?.unit === 'ppm' ? limits.unit : t('permits.gasTest.volumeUnit')}
      error={binding.error ?? (isOutsideLimits ? t('permits.gasTest.outsideLimit') : undefined)}
    />
  );
}

interface FieldGroupProps {
  values: GasTestValues;
  errors: FieldMessages;
  onChange(changedValues: Partial<GasTestValues>): void;
}

function SamplePointField({
  points,
  values,
  errors,
  onChange,
}: FieldGroupProps & { points: (string | null)[] }): ReactElement {
  const t = useTranslate();
  const { samplePoint, isNewPoint } = values;
  return (
    <>
      <FieldFrame label={t('permits.gasTest.samplePoint')} error={isNewPoint ? undefined : errors.samplePoint}>
        <Row wrap style={{ rowGap: 0 }}>
          {points.map((point) => (
            <Chip
              key={point ?? ''}
              label={point ?? t('permits.gasTest.defaultPoint')}
              isSelected={!isNewPoint && point === samplePoint}
              onPress={() => onChange({ samplePoint: point, isNewPoint: false })}
            />
          ))}
          <Chip
            label={t('permits.gasTest.newPoint')}
            isSelected={isNewPoint}
            onPress={() => onChange({ samplePoint: '', isNewPoint: true })}
          />
        </Row>
      </FieldFrame>
      {isNewPoint && (
        <TextField
          label={t('permits.gasTest.pointName')}
          value={samplePoint ?? ''}
          error={errors.samplePoint}
          onChange={(name) => onChange({ samplePoint: name })}
        />
      )}
    </>
  );
}

interface ToxicReadingFieldsProps extends FieldGroupProps {
  lelClass: LelClass;
  onReadingChange(gas: ToxicGas, ppm: string): void;
}

function ToxicReadingFields({
  lelClass,
  values: { toxicReadings },
  errors,
  onChange,
  onReadingChange,
}: ToxicReadingFieldsProps): ReactElement {
  const t = useTranslate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The input omits empty readings, so an error's index refers to this list.
  const typedReadings = toxicReadings.filter(({ ppm }) => ppm.trim() !== '');
  const unlistedGases = TOXIC_GASES.filter((gas) => !toxicReadings.some((reading) => reading.gas === gas));

  function addGas(gas: ToxicGas): void {
    onChange({ toxicReadings: [...toxicReadings, { gas, ppm: '' }] });
    setIsPickerOpen(false);
  }

  return (
    <>
      {toxicReadings.map((reading) => (
        <ReadingField
          key={reading.gas}
          gas={reading.gas}
          limits={getGasLimits(reading.gas, lelClass)}
          value={reading.ppm}
          error={errors[`toxicReadings[${typedReadings.indexOf(reading)}].ppm`]}
          onChange={(ppm) => onReadingChange(reading.gas, ppm)}
        />
      ))}
      <FieldError error={errors.toxicReadings} />
      <Button
        compact
        variant="tinted"
        icon={Plus}
        label={t('permits.gasTest.addToxicGas')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t('permits.gases.toxic')}
          options={unlistedGases.map((gas) => ({ value: gas, label: t(`permits.gases.${gas}`) }))}
          selectedValues={[]}
          onSelect={addGas}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

interface GasTestFieldsProps {
  /** The permits that the test is recorded on. */
  scopes: GasTestScope[];
  value: GasTestValues;
  showsErrors: boolean;
  onChange(value: GasTestValues): void;
}

export function GasTestFields({ scopes, value: values, showsErrors, onChange }: GasTestFieldsProps): ReactElement {
  const t = useTranslate();
  const language = useAccount((account) => account.language);
  const { clock } = useSession();
  const { now, formatAge } = useTimeFormatter();
  const flammableInputRef = useRef<TextInput>(null);
  // Readings that were typed for another permit type stay visible, because they are sent.
  const [hasRetainedReadings] = useState(hasOxygenOrToxicReading(values));
  const errors = showsErrors
    ? getSchemaMessages(createGasTestFormSchema(scopes), toGasTestInput(values, now), language)
    : {};
  const lelClass = getStrictestLelClass([
    ...scopes.flatMap(({ gasTests }) => gasTests),
    { lelClass: values.lelClass ?? 'below_4' },
  ]);
  const changeValues = (changedValues: Partial<GasTestValues>): void => onChange({ ...values, ...changedValues });
  const groupProps = { values, errors, onChange: changeValues };
  const changeReading = (gas: Gas, text: string): void => onChange(setGasReading(values, gas, text, clock.getTime()));

  function selectLelClass(selectedClass: LelClass): void {
    changeValues({ lelClass: selectedClass });
    if (values.flammablePct === '') flammableInputRef.current?.focus();
  }

  return (
    <>
      <SamplePointField points={listSamplePoints(scopes)} {...groupProps} />
      <FieldFrame label={t('permits.gasTest.lelClass')} error={errors.lelClass}>
        <ListCard>
          {LEL_CLASSES.map((option) => (
            <CheckRow
              key={option}
              role="radio"
              title={t(`permits.gasTest.lelClasses.${option}`)}
              subtitle={t(`permits.gasTest.lelExamples.${option}`)}
              value={values.lelClass === option}
              onChange={() => selectLelClass(option)}
            />
          ))}
        </ListCard>
      </FieldFrame>
      <ReadingField
        ref={flammableInputRef}
        gas="flammable"
        limits={values.lelClass && getGasLimits('flammable', lelClass)}
        value={values.flammablePct}
        error={errors.flammablePct}
        onChange={(text) => changeReading('flammable', text)}
      />
      {(hasFullAnalysis(scopes) || hasRetainedReadings) && (
        <>
          <ReadingField
            gas="oxygen"
            limits={getGasLimits('oxygen', lelClass)}
            value={values.oxygenPct}
            error={errors.oxygenPct}
            onChange={(text) => changeReading('oxygen', text)}
          />
          <ToxicReadingFields lelClass={lelClass} onReadingChange={changeReading} {...groupProps} />
        </>
      )}
      <FieldFrame label={t('permits.gasTest.sampleAge')}>
        <ChipBar
          options={SAMPLE_AGES_MINUTES.map((minutes) => ({
            value: minutes,
            label: formatAge(addDuration(getOldestEntryTime(values, now), -minutes * MINUTE_MS)),
          }))}
          value={values.sampleAgeMinutes}
          onChange={(sampleAgeMinutes) => changeValues({ sampleAgeMinutes })}
        />
      </FieldFrame>
    </>
  );
}
