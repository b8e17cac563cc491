import type { Round } from '@plant-safety/domain/rounds/round-schema';
import { findNextPeriod, type Schedule } from '@plant-safety/domain/routes/route-schedule';
import { FREQUENCIES, INTERVAL_HOURS } from '@plant-safety/domain/routes/route-schema';
import { addDuration, MINUTE_MS } from '@plant-safety/domain/time/instant';
import { useStore } from '@tanstack/react-form';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { usePlant } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { ChoiceField } from '../../ui/forms/choice-field';
import { TimeField } from '../../ui/forms/date-time-fields';
import { bindField } from '../../ui/forms/field-frame';
import { SelectField } from '../../ui/forms/select-field';
import type { FormApi } from '../../ui/forms/use-schema-form';
import { openRecord } from '../../ui/navigation';
import { Notice } from '../../ui/notice';
import { listWeekdayNames } from './route-text';
import type { RouteValues } from './route-values';

interface NextRoundNoticeProps {
  schedule: Schedule;
  /** The stored rounds of a saved route. A period whose round is done is skipped, and a press opens the next round. */
  rounds?: Round[];
}

export function NextRoundNotice({ schedule, rounds = [] }: NextRoundNoticeProps): ReactElement | null {
  const t = useTranslate();
  const { now, formatDateTime } = useTimeFormatter();
  const doneRound = rounds.find(({ state, dueAt }) => state === 'done' && dueAt > now);
  // A period includes the whole minute of its due time.
  const period = findNextPeriod(schedule, usePlant(), doneRound ? addDuration(doneRound.dueAt, MINUTE_MS) : now);
  if (!period) return null;
  const nextRound = rounds.find(({ state, dueAt }) => state !== 'cancelled' && dueAt === period.dueAt);
  return (
    <Notice
      tone="brand"
      icon={CalendarClock}
      title={t('routes.nextDue', { time: formatDateTime(period.dueAt) })}
      onPress={nextRound && (() => openRecord('round', nextRound.id))}
    />
  );
}

export function ScheduleFields({ form }: { form: FormApi<RouteValues> }): ReactElement {
  const t = useTranslate();
  const schedule = useStore(form.store, ({ values }) => values);
  const { frequency } = schedule;
  const frequencyOptions = FREQUENCIES.map((value) => ({ value, label: t(`routes.frequencies.${value}`) }));
  const intervalOptions = INTERVAL_HOURS.map((hours) => ({ value: hours, label: t('time.hours', { hours }) }));
  return (
    <>
      <form.Field name="frequency">
        {(field) => <ChoiceField label={t('routes.frequency')} options={frequencyOptions} {...bindField(field)} />}
      </form.Field>
      {frequency === 'interval' && (
        <form.Field name="intervalHours">
          {(field) => (
            <ChoiceField label={t('routes.interval')} columnCount={3} options={intervalOptions} {...bindField(field)} />
          )}
        </form.Field>
      )}
      {frequency === 'weekly' && (
        <SelectField
          label={t('routes.dueWeekday')}
          icon={Calendar}
          options={listWeekdayNames(t).map((label, index) => ({ value: index + 1, label }))}
          value={schedule.dueWeekday}
          onChange={(dueWeekday) => form.setFieldValue('dueWeekday', dueWeekday ?? schedule.dueWeekday)}
        />
      )}
      {(frequency === 'daily' || frequency === 'weekly') && (
        <form.Field name="dueTime">
          {(field) => <TimeField label={t('routes.dueTime')} {...bindField(field)} />}
        </form.Field>
      )}
      <NextRoundNotice schedule={schedule} />
    </>
  );
}
