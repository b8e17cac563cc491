import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import type { Instant } from '@plant-safety/domain/time/instant';
import {
  WORK_ORDER_PRIORITIES,
  workOrderInputSchema,
  type WorkOrderPriority,
} from '@plant-safety/domain/work-orders/work-order-schema';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useStoredRecord } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { ChoiceField } from '../../ui/forms/choice-field';
import { bindField } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { playHaptic } from '../../ui/haptics';
import { Notice } from '../../ui/notice';
import { PhotoField } from '../../ui/photos/photo-field';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import type { Tone } from '../../ui/theme';
import { EquipmentField } from '../equipment/equipment-fields';
import { DueDateField, PAST_DUE_DATE_ISSUE } from './due-date-field';
import { workOrderCommands } from './work-order-commands';
import type { WorkOrderPrefill } from './work-order-navigation';

interface WorkOrderValues {
  title: string;
  description: string;
  priority: WorkOrderPriority;
  photoUrls: string[];
  equipmentId: string | null;
  hazardId: string | null;
  dueAt: Instant | null;
}

const PRIORITY_TONES: Record<WorkOrderPriority, Tone> = { low: 'brand', normal: 'brand', urgent: 'danger' };

function getDefaultValues(prefill: WorkOrderPrefill, hazard: Hazard | undefined, now: Instant): WorkOrderValues {
  return {
    title: hazard?.title ?? '',
    description: hazard?.description ?? '',
    priority: hazard?.grade === 'major' ? 'urgent' : 'normal',
    photoUrls: hazard?.photoUrls ?? [],
    equipmentId: prefill.equipmentId ?? hazard?.equipmentId ?? null,
    hazardId: prefill.hazardId ?? null,
    dueAt: hazard?.dueAt && hazard.dueAt > now ? hazard.dueAt : null,
  };
}

export function WorkOrderFormScreen({ prefill }: { prefill: WorkOrderPrefill }): ReactElement {
  const t = useTranslate();
  const now = useNow();
  const { queueCommand } = useSession();
  const hazard = useStoredRecord('hazard', prefill.hazardId);
  const [workOrderId] = useState(useServices().generateId);
  const { form, controller } = useSchemaForm({
    defaultValues: getDefaultValues(prefill, hazard, now),
    schema: workOrderInputSchema.refine(({ dueAt }) => !dueAt || dueAt > now, PAST_DUE_DATE_ISSUE),
    draftKey: ['work-order', prefill.hazardId, prefill.equipmentId].join(':'),
    fieldsByErrorCode: { equipment_archived: 'equipmentId' },
    async onSubmit(input) {
      await queueCommand(workOrderCommands.create, workOrderId, input);
      playHaptic('success');
      router.replace(getRecordPath('work_order', workOrderId));
    },
  });
  const priorityOptions = WORK_ORDER_PRIORITIES.map((value) => ({
    value,
    label: t(`workOrders.priorities.${value}`),
    tone: PRIORITY_TONES[value],
  }));

  return (
    <FormScreen title={t('workOrders.create')} submitLabel={t('common.submit')} controller={controller}>
      {hazard && (
        <Notice
          tone="brand"
          icon={RECORD_ICONS.hazard}
          title={t('workOrders.form.fromHazard', { hazard: hazard.number ?? hazard.title })}
        />
      )}
      <form.Field name="equipmentId">
        {(field) => <EquipmentField preferredAreaId={hazard?.areaId} {...bindField(field)} />}
      </form.Field>
      <form.Field name="title">
        {(field) => <TextField label={t('workOrders.form.title')} {...bindField(field)} />}
      </form.Field>
      <form.Field name="priority">
        {(field) => (
          <ChoiceField
            label={t('workOrders.priority')}
            options={priorityOptions}
            columnCount={3}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="dueAt">{(field) => <DueDateField {...bindField(field)} />}</form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField label={t('common.description')} hint={t('common.optional')} multiline {...bindField(field)} />
        )}
      </form.Field>
      <form.Field name="photoUrls">{(field) => <PhotoField {...bindField(field)} />}</form.Field>
    </FormScreen>
  );
}
