import type { Instant } from '@plant-safety/domain/time/instant';
import { toInstant, toLocalDateTime, type LocalDate, type LocalTime } from '@plant-safety/domain/time/plant-time';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { usePlant } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Row } from '../layout';
import { FieldFrame, type FieldProps } from './field-frame';
import { PickerButton } from './picker-button';

interface PartPickerProps {
  label: string;
  mode: 'date' | 'time';
  value: LocalDate | LocalTime | null;
  error?: string;
  onChange(value: string): void;
}

/** Picks a date or a time of day in the plant's time zone. */
function PartPicker({ label, mode, value, error, onChange }: PartPickerProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { timeZone } = usePlant();
  const { now, formatDay } = useTimeFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const instant = value === null ? now : toInstant({ ...toLocalDateTime(now, timeZone), [mode]: value }, timeZone);
  const valueText = value !== null && mode === 'date' ? formatDay(value) : value;

  function confirmValue(pickedInstant: Instant): void {
    setIsOpen(false);
    onChange(toLocalDateTime(pickedInstant, timeZone)[mode]);
  }

  return (
    <>
      <PickerButton
        label={label}
        icon={mode === 'date' ? Calendar : Clock}
        valueText={valueText ?? undefined}
        isInvalid={Boolean(error)}
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={instant}
          timeZone={timeZone}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DateField({
  isOptional,
  ...props
}: FieldProps<LocalDate | null> & { isOptional?: boolean }): ReactElement {
  const t = useTranslate();
  const isEmpty = props.value === null;
  return (
    <FieldFrame
      hint={isOptional && isEmpty ? t('common.optional') : undefined}
      link={isOptional && !isEmpty ? { label: t('common.clear'), onPress: () => props.onChange(null) } : undefined}
      {...props}
    >
      <PartPicker mode="date" {...props} />
    </FieldFrame>
  );
}

export function TimeField(props: FieldProps<LocalTime>): ReactElement {
  return (
    <FieldFrame {...props}>
      <PartPicker mode="time" {...props} />
    </FieldFrame>
  );
}

/** Two pickers, because Android has no combined one. */
export function DateTimeField(props: FieldProps<Instant>): ReactElement {
  const { label, value, error, onChange } = props;
  const { timeZone } = usePlant();
  const { date, time } = toLocalDateTime(value, timeZone);
  return (
    <FieldFrame {...props}>
      <Row>
        <View style={{ flex: 4 }}>
          <PartPicker
            label={label}
            mode="date"
            value={date}
            error={error}
            onChange={(newDate) => onChange(toInstant({ date: newDate, time }, timeZone))}
          />
        </View>
        <View style={{ flex: 3 }}>
          <PartPicker
            label={label}
            mode="time"
            value={time}
            error={error}
            onChange={(newTime) => onChange(toInstant({ date, time: newTime }, timeZone))}
          />
        </View>
      </Row>
    </FieldFrame>
  );
}
