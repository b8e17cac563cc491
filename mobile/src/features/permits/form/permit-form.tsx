import type { MessageKey } from '@plant-safety/locales/translator';
import Save from 'lucide-react-native/icons/save';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { Button, type ButtonProps } from '../../../ui/button';
import { FormScreen } from '../../../ui/forms/form-screen';
import { ActionFooter } from '../../../ui/screens/action-footer';
import { StageProgress } from '../../../ui/stage-progress';
import { OfflineNotice } from '../offline-notice';
import { PeopleStep } from './people-step';
import { SafetyStep } from './safety-step';
import { usePermitForm, type PermitFormOptions, type PermitFormState, type SaveMode } from './use-permit-form';
import { WorkStep } from './work-step';

interface FormStep {
  titleKey: MessageKey;
  fieldNames: string[];
  Fields(props: PermitFormState): ReactElement;
}

// Every field that the later steps do not name is on the first.
const WORK_STEP: FormStep = { titleKey: 'permits.form.steps.work', fieldNames: [], Fields: WorkStep };
const STEPS: FormStep[] = [
  WORK_STEP,
  { titleKey: 'permits.form.steps.people', fieldNames: ['workers', 'attendantId', 'approverIds'], Fields: PeopleStep },
  {
    titleKey: 'permits.form.steps.safety',
    fieldNames: ['additionalMeasures', 'checkedMeasures', 'gasTest'],
    Fields: SafetyStep,
  },
];

function getStepIndex(fieldName: string): number {
  return Math.max(
    0,
    STEPS.findIndex(({ fieldNames }) => fieldNames.includes(fieldName)),
  );
}

export function PermitForm({ title, ...options }: PermitFormOptions & { title: string }): ReactElement {
  const t = useTranslate();
  const formState = usePermitForm(options);
  const { controller, setSaveMode, listInvalidFields } = formState;
  const [stepIndex, setStepIndex] = useState(0);
  const { Fields } = STEPS[stepIndex] ?? WORK_STEP;

  /** Shows the first step with an error, or else saves. */
  function saveForm(mode: SaveMode): Promise<void> {
    setSaveMode(mode);
    const invalidIndexes = listInvalidFields().map(getStepIndex);
    if (invalidIndexes.length > 0) setStepIndex(Math.min(...invalidIndexes));
    return controller.submit();
  }

  async function showNextStep(): Promise<void> {
    setSaveMode('submission');
    if (listInvalidFields().some((fieldName) => getStepIndex(fieldName) <= stepIndex)) await saveForm('submission');
    else setStepIndex(stepIndex + 1);
  }

  const previousButton: ButtonProps = {
    label: t('common.previous'),
    variant: 'secondary',
    onPress: () => setStepIndex(stepIndex - 1),
  };
  const primaryButton =
    stepIndex < STEPS.length - 1
      ? { label: t('common.next'), onPress: showNextStep }
      : { label: t('permits.actions.submit'), onPress: () => saveForm('submission') };
  const buttons = stepIndex > 0 ? [previousButton, primaryButton] : [primaryButton];

  return (
    // The key starts each step at the top of its scroll view.
    <FormScreen key={stepIndex} title={title} controller={controller} footer={<ActionFooter buttons={buttons} />}>
      <StageProgress labels={STEPS.map(({ titleKey }) => t(titleKey))} reachedCount={stepIndex + 1} />
      <OfflineNotice text={t('permits.form.offline')} />
      <Fields {...formState} />
      <Button variant="link" icon={Save} label={t('permits.form.saveDraft')} onPress={() => saveForm('draft')} />
    </FormScreen>
  );
}
