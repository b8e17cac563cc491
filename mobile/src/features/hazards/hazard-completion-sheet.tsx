import { hazardCompletionSchema, type Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { playHaptic } from '../../ui/haptics';
import { PhotoField } from '../../ui/photos/photo-field';
import { hazardCommands } from './hazard-commands';

const DEFAULT_VALUES: { note: string; photoUrls: string[] } = { note: '', photoUrls: [] };

export function HazardCompletionSheet({ hazard, onClose }: { hazard: Hazard; onClose(): void }): ReactElement {
  const t = useTranslate();
  const { queueCommand } = useSession();
  const { form, controller } = useSchemaForm({
    defaultValues: DEFAULT_VALUES,
    schema: hazardCompletionSchema,
    draftKey: `hazard-completion:${hazard.id}`,
    async onSubmit(input) {
      await queueCommand(hazardCommands.completeFix, hazard.id, input);
      playHaptic('success');
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('hazards.fix.finish')}
      submitLabel={t('hazards.fix.submit')}
      controller={controller}
      onClose={onClose}
    >
      <form.Field name="photoUrls">{(field) => <PhotoField {...bindField(field)} />}</form.Field>
      <form.Field name="note">
        {(field) => <TextField label={t('hazards.fix.note')} multiline {...bindField(field)} />}
      </form.Field>
    </FormSheet>
  );
}
