import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import { CHECKPOINT_KINDS, checkpointInputSchema, type Checkpoint } from '@plant-safety/domain/routes/route-schema';
import { createCheckpoint } from '@plant-safety/domain/routes/route-transitions';
import { useStore } from '@tanstack/react-form';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useRecordTable } from '../../session/use-records';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/forms/choice-field';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { NumberField, TextField, toNumberInput } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { Column, Row } from '../../ui/layout';
import { EquipmentField } from '../equipment/equipment-fields';

type CheckpointValues = Omit<Checkpoint, 'unit' | 'min' | 'max'> & Record<'unit' | 'min' | 'max', string>;

interface CheckpointSheetProps {
  checkpoint: Checkpoint;
  areaId: string | null;
  onSave(checkpoint: Checkpoint): void;
  /** Undefined for a new checkpoint. */
  onRemove?(): void;
  onClose(): void;
}

function toValues({ unit, min, max, ...fields }: Checkpoint, defaultQrCode: string): CheckpointValues {
  return {
    ...fields,
    unit: unit ?? '',
    min: min === null ? '' : formatDecimal(min),
    max: max === null ? '' : formatDecimal(max),
    // A default code stays empty, so that it follows a change of equipment.
    qrCode: fields.qrCode === defaultQrCode ? '' : fields.qrCode,
  };
}

function toInput({ unit, min, max, ...fields }: CheckpointValues): object {
  return fields.kind === 'numeric' ? { ...fields, unit, min: toNumberInput(min), max: toNumberInput(max) } : fields;
}

export function CheckpointSheet({ checkpoint, areaId, onSave, onRemove, onClose }: CheckpointSheetProps): ReactElement {
  const t = useTranslate();
  const equipmentTable = useRecordTable('equipment');
  const findTag = (equipmentId?: string | null): string | undefined => equipmentTable.get(equipmentId ?? '')?.tag;
  const { form, controller } = useSchemaForm({
    defaultValues: toValues(
      checkpoint,
      createCheckpoint({ ...checkpoint, qrCode: '' }, findTag(checkpoint.equipmentId)).qrCode,
    ),
    schema: checkpointInputSchema,
    toInput,
    onSubmit: async (input) => onSave(createCheckpoint({ ...input, id: checkpoint.id }, findTag(input.equipmentId))),
  });
  const isNumeric = useStore(form.store, ({ values }) => values.kind === 'numeric');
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
      {isNumeric && (
        <Row align="flex-start">
          <Column fill>
            <form.Field name="min">
              {(field) => <NumberField label={t('routes.checkpoint.min')} isSigned {...bindField(field)} />}
            </form.Field>
          </Column>
          <Column fill>
            <form.Field name="max">
              {(field) => <NumberField label={t('routes.checkpoint.max')} isSigned {...bindField(field)} />}
            </form.Field>
          </Column>
          <Column fill>
            <form.Field name="unit">
              {(field) => (
                <TextField
                  label={t('routes.checkpoint.unit')}
                  autoCapitalize="none"
                  autoCorrect={false}
                  {...bindField(field)}
                />
              )}
            </form.Field>
          </Column>
        </Row>
      )}
      <form.Field name="equipmentId">
        {(field) => <EquipmentField isOptional preferredAreaId={areaId} {...bindField(field)} />}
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
