import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import {
  hasLabourOrParts,
  labourAndPartsFields,
  MAX_PART_COUNT,
  workOrderCompletionSchema,
  workOrderEntryInputSchema,
  type WorkOrder,
} from '@plant-safety/domain/work-orders/work-order-schema';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import { bindField, FieldFrame } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField, toNumberInput } from '../../ui/forms/text-field';
import { useSchemaForm, type FormApi } from '../../ui/forms/use-schema-form';
import { playHaptic } from '../../ui/haptics';
import { Notice } from '../../ui/notice';
import { PhotoField } from '../../ui/photos/photo-field';
import { LabourHoursField, PartEditor, PartSuggestions } from './work-log-fields';
import { workOrderCommands } from './work-order-commands';
import type { WorkOrderSheetProps } from './work-order-sheet-props';

interface WorkLogValues {
  labourHours: string;
  parts: { name: string; qty: string }[];
  note: string;
  photoUrls: string[];
}

const DEFAULT_VALUES: WorkLogValues = { labourHours: '', parts: [], note: '', photoUrls: [] };
const completionFormSchema = workOrderCompletionSchema.extend(labourAndPartsFields);

function toWorkLogInput(values: WorkLogValues): unknown {
  const parts = values.parts.map(({ name, qty }) => ({ name, qty: toNumberInput(qty) }));
  return { ...values, labourHours: toNumberInput(values.labourHours), parts };
}

function LabourAndPartsFields({
  form,
  workOrder,
}: {
  form: FormApi<WorkLogValues>;
  workOrder: WorkOrder;
}): ReactElement {
  const t = useTranslate();

  function renderPart(index: number, removePart: () => void): ReactElement {
    return (
      <form.Field key={index} name={`parts[${index}].name`}>
        {(nameField) => (
          <form.Field name={`parts[${index}].qty`}>
            {(quantityField) => (
              <PartEditor name={bindField(nameField)} quantity={bindField(quantityField)} onRemove={removePart} />
            )}
          </form.Field>
        )}
      </form.Field>
    );
  }

  return (
    <>
      <form.Field name="labourHours">
        {(field) => <LabourHoursField hasLoggedHours={workOrder.labourHours > 0} {...bindField(field)} />}
      </form.Field>
      <form.Field name="parts">
        {({ state: { value: parts }, pushValue, removeValue }) => (
          <FieldFrame label={t('workOrders.log.parts')}>
            {parts.map((_part, index) => renderPart(index, () => removeValue(index)))}
            {parts.length < MAX_PART_COUNT && (
              <PartSuggestions
                equipmentId={workOrder.equipmentId}
                addedNames={parts.map((part) => part.name)}
                onAdd={(name) => pushValue({ name, qty: '1' })}
              />
            )}
          </FieldFrame>
        )}
      </form.Field>
    </>
  );
}

export function WorkOrderEntrySheet({ workOrder, onClose }: WorkOrderSheetProps): ReactElement {
  const t = useTranslate();
  const { queueCommand } = useSession();
  const { form, controller } = useSchemaForm({
    defaultValues: DEFAULT_VALUES,
    schema: workOrderEntryInputSchema,
    toInput: toWorkLogInput,
    draftKey: `work-order-entry:${workOrder.id}`,
    async onSubmit(entry) {
      await queueCommand(workOrderCommands.logEntry, workOrder.id, entry);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('workOrders.work.log')}
      submitLabel={t('common.save')}
      controller={controller}
      onClose={onClose}
    >
      <LabourAndPartsFields form={form} workOrder={workOrder} />
    </FormSheet>
  );
}

export function WorkOrderCompletionSheet({ workOrder, onClose }: WorkOrderSheetProps): ReactElement {
  const t = useTranslate();
  const { queueCommand } = useSession();
  const { form, controller } = useSchemaForm({
    defaultValues: DEFAULT_VALUES,
    schema: completionFormSchema,
    toInput: toWorkLogInput,
    draftKey: `work-order-completion:${workOrder.id}`,
    async onSubmit({ note, photoUrls, ...entry }): Promise<void> {
      // A separate command: the server stores an entry even when a reassignment makes it reject the completion.
      if (hasLabourOrParts(entry)) {
        await queueCommand(workOrderCommands.logEntry, workOrder.id, entry);
        // If queueing the completion fails, a retry must not repeat the entry.
        form.setFieldValue('labourHours', '');
        form.clearFieldValues('parts');
      }
      await queueCommand(workOrderCommands.complete, workOrder.id, { note, photoUrls });
      playHaptic('success');
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('workOrders.work.complete')}
      submitLabel={t('workOrders.work.submit')}
      controller={controller}
      onClose={onClose}
    >
      {workOrder.entries.length > 0 && (
        <Notice
          tone="brand"
          icon={Clock}
          title={t('workOrders.log.alreadyLogged', { hours: formatDecimal(workOrder.labourHours) })}
          text={workOrder.parts.map((part) => t('workOrders.log.part', part)).join(t('common.listSeparator'))}
        />
      )}
      <LabourAndPartsFields form={form} workOrder={workOrder} />
      <form.Field name="note">
        {(field) => (
          <TextField label={t('workOrders.work.note')} hint={t('common.optional')} multiline {...bindField(field)} />
        )}
      </form.Field>
      <form.Field name="photoUrls">{(field) => <PhotoField {...bindField(field)} />}</form.Field>
    </FormSheet>
  );
}
