import { createIssueOptions } from '@plant-safety/domain/records/field-schemas';
import type { Instant } from '@plant-safety/domain/time/instant';
import { toLocalDate } from '@plant-safety/domain/time/plant-time';
import { getDueTime } from '@plant-safety/domain/work-orders/work-order-status';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { usePlant } from '../../session/use-records';
import { DateField } from '../../ui/forms/date-time-fields';
import type { FieldBinding } from '../../ui/forms/field-frame';

/** Only forms check this: a queued order can reach the server after its due date. */
export const PAST_DUE_DATE_ISSUE = createIssueOptions('time_in_past', 'dueAt is in the past', ['dueAt']);

/** Picks a day. The value is the end of that day in the plant's time zone. */
export function DueDateField({ value, onChange, error }: FieldBinding<Instant | null>): ReactElement {
  const t = useTranslate();
  const { timeZone } = usePlant();
  return (
    <DateField
      label={t('workOrders.form.dueDate')}
      isOptional
      value={value && toLocalDate(value, timeZone)}
      error={error}
      onChange={(date) => onChange(date && getDueTime(date, timeZone))}
    />
  );
}
