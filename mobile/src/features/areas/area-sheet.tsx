import { areaUpdateSchema, type Area } from '@plant-safety/domain/areas/area-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSaveRecord } from '../../session/use-save-record';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';

interface AreaSheetProps {
  /** Undefined to create an area. */
  area?: Area;
  onClose(): void;
}

export function AreaSheet({ area, onClose }: AreaSheetProps): ReactElement {
  const t = useTranslate();
  const saveArea = useSaveRecord('area', area);
  const { form, controller } = useSchemaForm({
    defaultValues: { name: area?.name ?? '', version: area?.version },
    schema: areaUpdateSchema,
    fieldsByErrorCode: { duplicate_area_name: 'name' },
    async onSubmit(input) {
      await saveArea(input);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t(area ? 'areas.edit' : 'areas.add')}
      submitLabel={t('common.save')}
      controller={controller}
      onClose={onClose}
    >
      <form.Field name="name">
        {(field) => <TextField label={t('areas.name')} autoFocus={!area} {...bindField(field)} />}
      </form.Field>
    </FormSheet>
  );
}
