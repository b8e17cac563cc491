import {
  handoverInputSchema,
  type HandoverScope,
  type HandoverSummary,
} from '@plant-safety/domain/handovers/handover-schema';
import { listHandoverShifts } from '@plant-safety/domain/handovers/handover-shifts';
import type { Shift } from '@plant-safety/domain/plants/plant-shifts';
import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import type { Instant } from '@plant-safety/domain/time/instant';
import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useOnlineQuery } from '../../session/use-online-query';
import { useCurrentUser, usePlant, useStoredRecords } from '../../session/use-records';
import { useSaveRecord } from '../../session/use-save-record';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { ChoiceField } from '../../ui/forms/choice-field';
import { bindField } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { openRecord } from '../../ui/navigation';
import { Notice } from '../../ui/notice';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { LoadingSkeleton } from '../../ui/states/loading-skeleton';
import { AreaField } from '../areas/area-fields';
import { useDefaultAreaId } from '../areas/use-areas';
import { UserField } from '../users/user-fields';
import { SummarySections } from './summary-sections';

interface HandoverValues {
  areaId: string | null;
  shiftStartAt: Instant;
  note: string;
  recipientId: string | null;
}

function SummaryPreview(scope: HandoverScope): ReactElement {
  const t = useTranslate();
  const { data: summary, error, refetch } = useOnlineQuery<HandoverSummary>('/handovers/summary', scope);
  if (error)
    return (
      <Notice
        tone="neutral"
        icon={CloudOff}
        title={t('handovers.summary.unavailable')}
        onPress={() => void refetch()}
      />
    );
  return summary ? <SummarySections summary={summary} /> : <LoadingSkeleton rowCount={2} />;
}

function DuplicateNotice({ areaId, shiftStartAt }: HandoverScope): ReactElement | null {
  const t = useTranslate();
  const duplicate = useStoredRecords('handover').find(
    (handover) => handover.acceptedAt === null && handover.areaId === areaId && handover.shiftStartAt === shiftStartAt,
  );
  if (!duplicate) return null;
  return (
    <Notice
      tone="warning"
      icon={RECORD_ICONS.handover}
      title={t('handovers.alreadyWritten')}
      onPress={() => openRecord('handover', duplicate.id)}
    />
  );
}

export function HandoverFormScreen(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const plant = usePlant();
  const { now, formatTime } = useTimeFormatter();
  const createHandover = useSaveRecord('handover', undefined);
  const [shifts] = useState(() => listHandoverShifts(plant, now));
  // A restored draft can name a shift that is no longer on offer.
  const getShift = ({ shiftStartAt }: HandoverValues): Shift =>
    shifts.find(({ startAt }) => startAt === shiftStartAt) ?? shifts[0];
  const defaultValues: HandoverValues = {
    areaId: useDefaultAreaId(),
    shiftStartAt: shifts[0].startAt,
    note: '',
    recipientId: null,
  };
  const { form, controller } = useSchemaForm({
    defaultValues,
    schema: handoverInputSchema,
    toInput: (values) => ({ ...values, shiftStartAt: getShift(values).startAt }),
    draftKey: 'handover',
    onSubmit: async (input) => router.replace(getRecordPath('handover', (await createHandover(input)).id)),
  });
  const areaId = useStore(form.store, ({ values }) => values.areaId);
  const shift = useStore(form.store, ({ values }) => getShift(values));

  return (
    <FormScreen title={t('handovers.add')} controller={controller} submitLabel={t('handovers.submit')}>
      <form.Field name="areaId">{(field) => <AreaField {...bindField(field)} />}</form.Field>
      <ChoiceField
        label={t('handovers.shift')}
        hint={t('handovers.shiftHours', { start: formatTime(shift.startAt), end: formatTime(shift.endAt) })}
        options={shifts.map(({ startAt, kind }) => ({ value: startAt, label: t(`plants.shifts.${kind}`) }))}
        columnCount={shifts.length}
        value={shift.startAt}
        onChange={(startAt) => form.setFieldValue('shiftStartAt', startAt)}
      />
      {areaId !== null && !controller.isSubmitting && <DuplicateNotice areaId={areaId} shiftStartAt={shift.startAt} />}
      <form.Field name="note">
        {(field) => (
          <TextField
            label={t('handovers.note')}
            placeholder={t('handovers.notePlaceholder')}
            multiline
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="recipientId">
        {(field) => (
          <UserField
            label={t('handovers.recipient')}
            placeholder={t('handovers.anyRecipient')}
            isOptional
            isEligible={({ id }) => id !== user.id}
            {...bindField(field)}
          />
        )}
      </form.Field>
      {areaId !== null && <SummaryPreview areaId={areaId} shiftStartAt={shift.startAt} />}
    </FormScreen>
  );
}
