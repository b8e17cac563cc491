import { MAX_SHIFT_COUNT, plantUpdateSchema } from '@plant-safety/domain/plants/plant-schema';
import type { LocalDate, LocalTime } from '@plant-safety/domain/time/plant-time';
import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { usePlant } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Button, IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { DateField, TimeField } from '../../ui/forms/date-time-fields';
import { bindField, type FieldBinding } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { ListRow } from '../../ui/list-row';
import { goBack } from '../../ui/navigation';
import { RoleGuard } from '../../ui/screens/role-guard';
import { Section } from '../../ui/section';
import { showSuccessToast } from '../../ui/toast';
import { UserField } from '../users/user-fields';
import { TimeZoneField } from './time-zone-field';

interface PlantSettingsValues {
  name: string;
  timeZone: string;
  plantManagerId: string | null;
  shiftStartTimes: LocalTime[];
  holidayDates: LocalDate[];
}

function ShiftList({ value, onChange }: FieldBinding<LocalTime[]>): ReactElement {
  const t = useTranslate();
  return (
    <Section title={t('plants.settings.shifts')}>
      {value.map((startTime, index) => {
        const removeLink = { label: t('common.remove'), onPress: () => onChange(value.toSpliced(index, 1)) };
        return (
          <TimeField
            key={index}
            label={t('plants.settings.shiftStart', { index: index + 1 })}
            link={value.length > 1 ? removeLink : undefined}
            value={startTime}
            onChange={(time) => onChange(value.with(index, time))}
          />
        );
      })}
      {value.length < MAX_SHIFT_COUNT && (
        <Button
          compact
          variant="tinted"
          icon={Plus}
          label={t('plants.settings.addShift')}
          onPress={() => onChange([...value, '00:00'])}
        />
      )}
    </Section>
  );
}

function HolidayList({ value, onChange, error }: FieldBinding<LocalDate[]>): ReactElement {
  const t = useTranslate();
  const { today, formatDate } = useTimeFormatter();
  return (
    <Section title={t('plants.settings.holidays')}>
      <DateField
        label={t('plants.settings.addHoliday')}
        error={error}
        value={null}
        onChange={(date) => date && onChange([...new Set([...value, date])].sort())}
      />
      <ListCard>
        {value
          .filter((date) => date >= today)
          .map((date) => (
            <ListRow
              key={date}
              title={formatDate(date)}
              action={
                <IconButton
                  icon={X}
                  color="textSecondary"
                  label={t('plants.settings.removeHoliday', { date: formatDate(date) })}
                  onPress={() => onChange(value.filter((candidate) => candidate !== date))}
                />
              }
            />
          ))}
      </ListCard>
    </Section>
  );
}

function PlantSettingsForm(): ReactElement {
  const t = useTranslate();
  const plant = usePlant();
  const { runOnlineCommand } = useSession();
  const defaultValues: PlantSettingsValues = plant;
  const { form, controller } = useSchemaForm({
    defaultValues,
    schema: plantUpdateSchema,
    async onSubmit(body) {
      await runOnlineCommand({ method: 'PATCH', path: `/plants/${plant.id}`, body });
      goBack();
      showSuccessToast(t('common.saved'));
    },
  });
  return (
    <FormScreen title={t('plants.settings.title')} controller={controller}>
      <form.Field name="name">{(field) => <TextField label={t('plants.name')} {...bindField(field)} />}</form.Field>
      <form.Field name="timeZone">{(field) => <TimeZoneField {...bindField(field)} />}</form.Field>
      <form.Field name="plantManagerId">
        {(field) => <UserField label={t('plants.settings.manager')} {...bindField(field)} />}
      </form.Field>
      <form.Field name="shiftStartTimes">{(field) => <ShiftList {...bindField(field)} />}</form.Field>
      <form.Field name="holidayDates">{(field) => <HolidayList {...bindField(field)} />}</form.Field>
    </FormScreen>
  );
}

export function PlantSettingsScreen(): ReactElement {
  const t = useTranslate();
  return (
    <RoleGuard title={t('plants.settings.title')} isAllowed={canAdministerPlant}>
      <PlantSettingsForm />
    </RoleGuard>
  );
}
