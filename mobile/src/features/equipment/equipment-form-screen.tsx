import { canEditEquipment } from '@plant-safety/domain/equipment/equipment-permissions';
import {
  equipmentUpdateSchema,
  type Equipment,
  type EquipmentStatus,
} from '@plant-safety/domain/equipment/equipment-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSaveRecord } from '../../session/use-save-record';
import { ChoiceField } from '../../ui/forms/choice-field';
import { bindField } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { goBack } from '../../ui/navigation';
import { RecordEditor } from '../../ui/records/record-editor';
import { showSuccessToast } from '../../ui/toast';
import { AreaField } from '../areas/area-fields';
import { useDefaultAreaId } from '../areas/use-areas';

interface EquipmentValues {
  tag: string;
  name: string;
  areaId: string | null;
  status: EquipmentStatus;
}

// Work orders set `under_repair`.
const SELECTABLE_STATUSES: EquipmentStatus[] = ['running', 'stopped'];

function EquipmentForm({ title, equipment }: { title: string; equipment?: Equipment }): ReactElement {
  const t = useTranslate();
  const saveEquipment = useSaveRecord('equipment', equipment);
  const defaultAreaId = useDefaultAreaId();
  const defaultValues: EquipmentValues = equipment ?? { tag: '', name: '', areaId: defaultAreaId, status: 'running' };
  const { form, controller } = useSchemaForm({
    defaultValues,
    schema: equipmentUpdateSchema,
    draftKey: `equipment:${equipment?.id ?? 'new'}`,
    fieldsByErrorCode: { duplicate_tag: 'tag' },
    async onSubmit(input) {
      await saveEquipment(input);
      goBack();
      showSuccessToast(t('common.saved'));
    },
  });
  const statusOptions = [...new Set([...SELECTABLE_STATUSES, defaultValues.status])].map((value) => ({
    value,
    label: t(`equipment.statuses.${value}`),
  }));
  return (
    <FormScreen title={title} controller={controller}>
      <form.Field name="tag">
        {(field) => (
          <TextField
            label={t('equipment.tag')}
            placeholder="P-101A"
            autoCapitalize="characters"
            autoCorrect={false}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="name">{(field) => <TextField label={t('common.name')} {...bindField(field)} />}</form.Field>
      <form.Field name="areaId">{(field) => <AreaField {...bindField(field)} />}</form.Field>
      <form.Field name="status">
        {(field) => <ChoiceField label={t('equipment.status')} options={statusOptions} {...bindField(field)} />}
      </form.Field>
    </FormScreen>
  );
}

export function EquipmentFormScreen({ equipmentId }: { equipmentId?: string }): ReactElement {
  const t = useTranslate();
  const title = t(equipmentId ? 'equipment.edit' : 'equipment.add');
  return (
    <RecordEditor title={title} recordType="equipment" recordId={equipmentId} isAllowed={canEditEquipment}>
      {(equipment) => <EquipmentForm title={title} equipment={equipment} />}
    </RecordEditor>
  );
}
