import { canEditProcessCards } from '@plant-safety/domain/process-cards/process-card-permissions';
import {
  processCardInputSchema,
  processCardUpdateSchema,
  type ProcessCard,
} from '@plant-safety/domain/process-cards/process-card-schema';
import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSaveRecord } from '../../session/use-save-record';
import { bindField } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { goBack } from '../../ui/navigation';
import { RecordEditor } from '../../ui/records/record-editor';
import { showSuccessToast } from '../../ui/toast';
import { AreaField } from '../areas/area-fields';
import { useDefaultAreaId } from '../areas/use-areas';
import { ParameterListField } from './parameter-list-field';
import { RevisionPreview } from './revision-preview';

interface ProcessCardValues extends Pick<ProcessCard, 'name' | 'parameters'> {
  areaId: string | null;
  reason: string;
  /** The revision that the edit started from. */
  version?: number;
}

function ProcessCardForm({ title, card }: { title: string; card?: ProcessCard }): ReactElement {
  const t = useTranslate();
  const saveCard = useSaveRecord('process_card', card);
  const defaultAreaId = useDefaultAreaId();
  const { form, controller } = useSchemaForm<ProcessCardValues, object>({
    defaultValues: { name: '', areaId: defaultAreaId, parameters: [], reason: '', ...card },
    schema: card ? processCardUpdateSchema : processCardInputSchema,
    draftKey: `process-card:${card?.id ?? 'new'}`,
    async onSubmit(input) {
      const { version } = await saveCard(input);
      goBack();
      showSuccessToast(t('processCards.revisions.issued', { version }));
    },
  });
  const areaId = useStore(form.store, ({ values }) => values.areaId);
  const parameters = useStore(form.store, ({ values }) => values.parameters);
  return (
    <FormScreen title={title} controller={controller} submitLabel={card && t('processCards.saveRevision')}>
      <form.Field name="name">
        {(field) => <TextField label={t('processCards.name')} {...bindField(field)} />}
      </form.Field>
      <form.Field name="areaId">{(field) => <AreaField {...bindField(field)} />}</form.Field>
      {card && (
        <form.Field name="reason">
          {(field) => <TextField label={t('processCards.revisions.reason')} multiline {...bindField(field)} />}
        </form.Field>
      )}
      <form.Field name="parameters">
        {(field) => <ParameterListField areaId={areaId} {...bindField(field)} />}
      </form.Field>
      {card && <RevisionPreview card={card} parameters={parameters} />}
    </FormScreen>
  );
}

export function ProcessCardFormScreen({ cardId }: { cardId?: string }): ReactElement {
  const t = useTranslate();
  const title = t(cardId ? 'processCards.revise' : 'processCards.add');
  return (
    <RecordEditor title={title} recordType="process_card" recordId={cardId} isAllowed={canEditProcessCards}>
      {(card) => <ProcessCardForm title={title} card={card} />}
    </RecordEditor>
  );
}
