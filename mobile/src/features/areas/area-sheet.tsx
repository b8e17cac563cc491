import { areaUpdateSchema, type Area } from '@plant-safety/domain/areas/area-schema';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSaveRecord } from '../../session/use-save-record';
import { Button } from '../../ui/button';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { ArchiveSheet } from '../../ui/records/archive-sheet';

interface AreaSheetProps {
  /** Undefined to create an area. */
  area?: Area;
  onSaved?(area: Area): void;
  onClose(): void;
}

export function AreaSheet({ area, onSaved, onClose }: AreaSheetProps): ReactElement {
  const t = useTranslate();
  const saveArea = useSaveRecord('area', area);
  const [isArchiving, setIsArchiving] = useState(false);
  const { form, controller } = useSchemaForm({
    defaultValues: { name: area?.name ?? '', version: area?.version },
    schema: areaUpdateSchema,
    fieldsByErrorCode: { duplicate_area_name: 'name' },
    async onSubmit(input) {
      const savedArea = await saveArea(input);
      onClose();
      onSaved?.(savedArea);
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
      {area && (
        <Button
          compact
          variant="dangerTinted"
          icon={Archive}
          label={t('areas.archive')}
          onPress={() => setIsArchiving(true)}
        />
      )}
      {area && isArchiving && (
        <ArchiveSheet
          recordType="area"
          recordId={area.id}
          title={t('areas.archive')}
          text={t('areas.archiveText')}
          onArchived={onClose}
          onClose={() => setIsArchiving(false)}
        />
      )}
    </FormSheet>
  );
}
