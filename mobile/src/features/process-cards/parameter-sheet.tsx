import { parameterInputSchema, type Parameter } from '@plant-safety/domain/process-cards/process-card-schema';
import { createParameter } from '@plant-safety/domain/process-cards/process-card-transitions';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField } from '../../ui/forms/text-field';
import type { ItemSheetProps } from '../../ui/forms/use-item-editor';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { EquipmentField } from '../equipment/equipment-fields';
import { LimitFields, toLimitInput, toLimitValues } from '../rounds/limit-fields';

export function ParameterSheet({
  item: parameter,
  areaId,
  onSave,
  onRemove,
  onClose,
}: ItemSheetProps<Parameter> & { areaId: string | null }): ReactElement {
  const t = useTranslate();
  const { form, controller } = useSchemaForm({
    defaultValues: { ...parameter, ...toLimitValues(parameter) },
    schema: parameterInputSchema,
    toInput: (values) => ({ ...values, ...toLimitInput(values) }),
    onSubmit: async (input) => onSave(createParameter({ ...input, id: parameter.id })),
  });
  return (
    <FormSheet
      title={t(onRemove ? 'processCards.parameter.edit' : 'processCards.parameter.add')}
      submitLabel={t('common.done')}
      controller={controller}
      onClose={onClose}
    >
      <form.Field name="name">
        {(field) => <TextField label={t('processCards.parameter.name')} {...bindField(field)} />}
      </form.Field>
      <LimitFields
        renderField={(name, renderInput) => (
          <form.Field name={name}>{(field) => renderInput(bindField(field))}</form.Field>
        )}
      />
      <form.Field name="response">
        {(field) => (
          <TextField
            label={t('processCards.parameter.response')}
            placeholder={t('processCards.parameter.responsePlaceholder')}
            multiline
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="consequence">
        {(field) => (
          <TextField
            label={t('processCards.parameter.consequence')}
            hint={t('common.optional')}
            multiline
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="equipmentId">
        {(field) => <EquipmentField isOptional preferredAreaId={areaId} {...bindField(field)} />}
      </form.Field>
      {onRemove && (
        <Button
          compact
          variant="dangerTinted"
          icon={Trash}
          label={t('processCards.parameter.remove')}
          onPress={onRemove}
        />
      )}
    </FormSheet>
  );
}
