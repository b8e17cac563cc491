import { CHECKLISTS } from '@plant-safety/domain/permits/permit-checklists';
import { measureTextSchema, type MeasureCheck } from '@plant-safety/domain/permits/permit-inputs';
import type { PermitType } from '@plant-safety/domain/permits/permit-schema';
import { useStore } from '@tanstack/react-form';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { bindField } from '../../../ui/forms/field-frame';
import { toggleValue } from '../../../ui/forms/select-field';
import { TextEntrySheet } from '../../../ui/forms/text-entry-sheet';
import { Row } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { PickerSheet } from '../../../ui/sheets/picker-sheet';
import { Text } from '../../../ui/text';
import { GasTestFields } from '../gas-tests/gas-test-fields';
import { hasGasReading } from '../gas-tests/gas-test-values';
import { MeasureRow } from '../measure-row';
import { listRequestedTypes } from './permit-values';
import type { PermitFormState } from './use-permit-form';

interface ChecklistSectionProps extends Pick<PermitFormState, 'form' | 'values'> {
  type: PermitType;
}

/** The measures of one permit. The additional ones belong to the permit of the form's own type. */
function ChecklistSection({ form, values, type }: ChecklistSectionProps): ReactElement {
  const t = useTranslate();
  const { checkedMeasures } = values;
  const measures = [
    ...CHECKLISTS[type].map((key) => ({ name: key, text: t(`permits.checklist.${key}`) })),
    ...(type === values.type ? values.additionalMeasures : []).map((text) => ({ name: text, text })),
  ].map((measure) => ({ ...measure, check: checkedMeasures.find(({ name }) => name === measure.name) }));

  function setCheck(name: string, { checked, notApplicableReason }: MeasureCheck): void {
    form.setFieldValue('checkedMeasures', (checks) => {
      const otherChecks = checks.filter((check) => check.name !== name);
      return checked || notApplicableReason ? [...otherChecks, { name, notApplicableReason }] : otherChecks;
    });
  }

  const progress = { done: measures.filter(({ check }) => check).length, total: measures.length };
  return (
    <Section title={t(`permits.types.${type}`)} detail={t('permits.conditions.progress', progress)}>
      <ListCard>
        {measures.map(({ name, text, check }) => (
          <MeasureRow
            key={name}
            text={text}
            isComplete={check !== undefined}
            notApplicableReason={check?.notApplicableReason}
            onChange={(newCheck) => setCheck(name, newCheck)}
          />
        ))}
      </ListCard>
      {type === values.type && <AdditionalMeasureButtons form={form} values={values} />}
    </Section>
  );
}

function AdditionalMeasureButtons({
  form,
  values: { additionalMeasures },
}: Pick<PermitFormState, 'form' | 'values'>): ReactElement {
  const t = useTranslate();
  const [sheetName, setSheetName] = useState<'add' | 'remove' | null>(null);
  const closeSheet = (): void => setSheetName(null);

  function removeMeasure(text: string): void {
    form.setFieldValue('additionalMeasures', toggleValue(additionalMeasures, text));
    form.setFieldValue('checkedMeasures', (checks) => checks.filter(({ name }) => name !== text));
    closeSheet();
  }

  return (
    <Row>
      <Button
        fill
        compact
        variant="tinted"
        icon={Plus}
        label={t('permits.form.addMeasure')}
        onPress={() => setSheetName('add')}
      />
      {additionalMeasures.length > 0 && (
        <Button compact variant="secondary" label={t('common.remove')} onPress={() => setSheetName('remove')} />
      )}
      {sheetName === 'add' && (
        <TextEntrySheet
          title={t('permits.form.addMeasure')}
          label={t('permits.form.measureText')}
          schema={measureTextSchema}
          onSubmit={(text) => form.setFieldValue('additionalMeasures', [...new Set([...additionalMeasures, text])])}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'remove' && (
        <PickerSheet
          title={t('common.remove')}
          options={additionalMeasures.map((text) => ({ value: text, label: text }))}
          selectedValues={[]}
          onSelect={removeMeasure}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

export function SafetyStep({ form, values, gasTestScopes }: PermitFormState): ReactElement {
  const t = useTranslate();
  const isValidated = useStore(form.store, ({ submissionAttempts }) => submissionAttempts > 0);
  return (
    <>
      <Text variant="secondary">{t('permits.form.measuresHint')}</Text>
      {listRequestedTypes(values).map((type) => (
        <ChecklistSection key={type} form={form} values={values} type={type} />
      ))}
      {gasTestScopes.length > 0 && (
        <Section title={t('permits.gasTest.first')}>
          <Text variant="secondary">{t('permits.gasTest.firstHint')}</Text>
          <form.Field name="gasTest">
            {(field) => (
              <GasTestFields
                scopes={gasTestScopes}
                showsErrors={isValidated && hasGasReading(values.gasTest)}
                {...bindField(field)}
              />
            )}
          </form.Field>
        </Section>
      )}
    </>
  );
}
