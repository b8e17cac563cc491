import { MAX_PART_COUNT, type WorkOrderEntryInput } from '@plant-safety/domain/work-orders/work-order-schema';
import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import type { CommandDefinition } from '../../sync/command-definition';
import { bindField, FieldFrame } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField, toNumberInput } from '../../ui/forms/text-field';
import { useSchemaForm, type FormApi, type FormController } from '../../ui/forms/use-schema-form';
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

function toWorkLogInput(values: WorkLogValues): unknown {
  const parts = values.parts.map(({ name, qty }) => ({ name, qty: toNumberInput(qty) }));
  return { ...values, labourHours: toNumberInput(values.labourHours), parts };
}

function useWorkLogForm<Input extends WorkOrderEntryInput>(
  command: CommandDefinition<Input>,
  { workOrder, onClose }: WorkOrderSheetProps,
): { form: FormApi<WorkLogValues>; controller: FormController } {
  const { queueCommand } = useSession();
  return useSchemaForm({
    defaultValues: DEFAULT_VALUES,
    schema: command.inputSchema,
    toInput: toWorkLogInput,
    draftKey: `${command.name}:${workOrder.id}`,
    async onSubmit(input) {
      await queueCommand(command, workOrder.id, input);
      playHaptic('success');
      onClose();
    },
  });
}

function LabourAndPartsFields({
  form,
  equipmentId,
}: {
  form: FormApi<WorkLogValues>;
  equipmentId: string;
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
      <form.Field name="labourHours">{(field) => <LabourHoursField {...bindField(field)} />}</form.Field>
      <form.Field name="parts">
        {({ state: { value: parts }, pushValue, removeValue }) => (
          <FieldFrame label={t('workOrders.log.parts')}>
            {parts.map((_part, index) => renderPart(index, () => removeValue(index)))}
            {parts.length < MAX_PART_COUNT && (
              <PartSuggestions
                equipmentId={equipmentId}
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

export function WorkOrderEntrySheet(props: WorkOrderSheetProps): ReactElement {
  const t = useTranslate();
  const { form, controller } = useWorkLogForm(workOrderCommands.logEntry, props);
  return (
    <FormSheet
      title={t('workOrders.work.log')}
      submitLabel={t('common.save')}
      controller={controller}
      onClose={props.onClose}
    >
      <LabourAndPartsFields form={form} equipmentId={props.workOrder.equipmentId} />
    </FormSheet>
  );
}

export function WorkOrderCompletionSheet(props: WorkOrderSheetProps): ReactElement {
  const { workOrder, onClose } = props;
  const t = useTranslate();
  const { form, controller } = useWorkLogForm(workOrderCommands.complete, props);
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
      <LabourAndPartsFields form={form} equipmentId={workOrder.equipmentId} />
      <form.Field name="note">
        {(field) => (
          <TextField label={t('workOrders.work.note')} hint={t('common.optional')} multiline {...bindField(field)} />
        )}
      </form.Field>
      <form.Field name="photoUrls">{(field) => <PhotoField {...bindField(field)} />}</form.Field>
    </FormSheet>
  );
}
