import { CHECKPOINT_KINDS, checkpointInputSchema, type Checkpoint } from '@plant-safety/domain/routes/route-schema';
import { createCheckpoint } from '@plant-safety/domain/routes/route-transitions';
import { formatLimits } from '@plant-safety/locales/reading-formatter';
import { useStore } from '@tanstack/react-form';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useRecordTable } from '../../session/use-records';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/forms/choice-field';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField } from '../../ui/forms/text-field';
import type { ItemSheetProps } from '../../ui/forms/use-item-editor';
import { useSchemaForm, type FormApi } from '../../ui/forms/use-schema-form';
import { Notice } from '../../ui/notice';
import { EquipmentField } from '../equipment/equipment-fields';
import { ParameterField } from '../process-cards/parameter-field';
import { useActiveParameters } from '../process-cards/use-parameters';
import { RiskPointField } from '../risk-points/risk-point-fields';
import { LimitFields, toLimitInput, toLimitValues, type LimitValues } from '../rounds/limit-fields';

type CheckpointValues = Omit<Checkpoint, keyof LimitValues> & LimitValues;

function toValues(checkpoint: Checkpoint, equipmentTag: string | undefined): CheckpointValues {
  const defaultQrCode = createCheckpoint({ ...checkpoint, qrCode: '' }, equipmentTag).qrCode;
  // A default code stays empty, so that it follows a change of equipment.
  const qrCode = checkpoint.qrCode === defaultQrCode ? '' : checkpoint.qrCode;
  return { ...checkpoint, ...toLimitValues(checkpoint), qrCode };
}

function toInput({ unit, min, max, ...fields }: CheckpointValues): object {
  return fields.kind === 'numeric' ? { ...fields, ...toLimitInput({ unit, min, max }) } : fields;
}

/** A process parameter, or the checkpoint's own limits. */
function LimitSourceFields({ form }: { form: FormApi<CheckpointValues> }): ReactElement {
  const t = useTranslate();
  const parametersById = useActiveParameters();
  const parameter = parametersById.get(useStore(form.store, ({ values }) => values.parameterId ?? ''));

  function selectParameter(parameterId: string | null): void {
    form.setFieldValue('parameterId', parameterId);
    const selectedParameter = parametersById.get(parameterId ?? '');
    if (!selectedParameter) return;
    const { unit, min, max } = toLimitValues(selectedParameter);
    form.setFieldValue('unit', unit);
    form.setFieldValue('min', min);
    form.setFieldValue('max', max);
    form.setFieldValue('name', (name) => (name === '' || name === parameter?.name ? selectedParameter.name : name));
    if (selectedParameter.equipmentId) form.setFieldValue('equipmentId', selectedParameter.equipmentId);
  }

  return (
    <>
      {parametersById.size > 0 && <ParameterField value={parameter?.id ?? null} onChange={selectParameter} />}
      {parameter ? (
        <Notice
          tone="brand"
          icon={Link}
          title={t('rounds.limits.normal', { limits: formatLimits(parameter, t) })}
          text={t('processCards.parameter.limitSource')}
        />
      ) : (
        <LimitFields
          renderField={(name, renderInput) => (
            <form.Field name={name}>{(field) => renderInput(bindField(field))}</form.Field>
          )}
        />
      )}
    </>
  );
}

export function CheckpointSheet({
  item: checkpoint,
  areaId,
  onSave,
  onRemove,
  onClose,
}: ItemSheetProps<Checkpoint> & { areaId: string | null }): ReactElement {
  const t = useTranslate();
  const equipmentTable = useRecordTable('equipment');
  const findTag = (equipmentId?: string | null): string | undefined => equipmentTable.get(equipmentId ?? '')?.tag;
  // A draft can name a parameter that a later revision has removed.
  const parameterId = useActiveParameters().get(checkpoint.parameterId ?? '')?.id ?? null;
  const { form, controller } = useSchemaForm({
    defaultValues: toValues({ ...checkpoint, parameterId }, findTag(checkpoint.equipmentId)),
    schema: checkpointInputSchema,
    toInput,
    onSubmit: async (input) => onSave(createCheckpoint({ ...input, id: checkpoint.id }, findTag(input.equipmentId))),
  });
  const isNumeric = useStore(form.store, ({ values }) => values.kind === 'numeric');
  const equipmentId = useStore(form.store, ({ values }) => values.equipmentId);
  const kindOptions = CHECKPOINT_KINDS.map((value) => ({ value, label: t(`routes.checkpoint.kinds.${value}`) }));

  return (
    <FormSheet
      title={t(onRemove ? 'routes.checkpoint.edit' : 'routes.checkpoint.add')}
      submitLabel={t('common.done')}
      controller={controller}
      onClose={onClose}
    >
      <form.Field name="name">
        {(field) => <TextField label={t('routes.checkpoint.name')} {...bindField(field)} />}
      </form.Field>
      <form.Field name="kind">
        {(field) => <ChoiceField label={t('routes.checkpoint.kind')} options={kindOptions} {...bindField(field)} />}
      </form.Field>
      {isNumeric && <LimitSourceFields form={form} />}
      <form.Field name="equipmentId">
        {(field) => <EquipmentField isOptional preferredAreaId={areaId} {...bindField(field)} />}
      </form.Field>
      <form.Field name="riskPointId">
        {(field) => (
          <RiskPointField preferredEquipmentId={equipmentId} preferredAreaId={areaId} {...bindField(field)} />
        )}
      </form.Field>
      <form.Field name="qrCode">
        {(field) => (
          <TextField
            label={t('routes.checkpoint.qrCode')}
            hint={t('common.optional')}
            placeholder={t('routes.checkpoint.qrCodeDefault')}
            autoCapitalize="none"
            autoCorrect={false}
            {...bindField(field)}
          />
        )}
      </form.Field>
      {onRemove && (
        <Button compact variant="dangerTinted" icon={Trash} label={t('routes.checkpoint.remove')} onPress={onRemove} />
      )}
    </FormSheet>
  );
}
