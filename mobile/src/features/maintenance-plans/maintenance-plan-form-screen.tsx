import { canEditMaintenancePlans } from '@plant-safety/domain/maintenance-plans/maintenance-plan-permissions';
import {
  MAINTENANCE_PLAN_KINDS,
  maintenancePlanInputSchema,
  type MaintenancePlan,
  type MaintenancePlanKind,
} from '@plant-safety/domain/maintenance-plans/maintenance-plan-schema';
import { versionFields } from '@plant-safety/domain/records/field-schemas';
import { addDays, type LocalDate } from '@plant-safety/domain/time/plant-time';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSaveRecord } from '../../session/use-save-record';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { ChipBar } from '../../ui/chips';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DateField } from '../../ui/forms/date-time-fields';
import { bindField, type FieldBinding } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { NumberField, TextField, toNumberInput } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { goBack } from '../../ui/navigation';
import { RecordEditor } from '../../ui/records/record-editor';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { EquipmentField } from '../equipment/equipment-fields';
import { formatInterval } from './maintenance-plan-text';

interface PlanValues {
  equipmentId: string | null;
  kind: MaintenancePlanKind;
  title: string;
  description: string;
  intervalDays: string;
  nextDueOn: LocalDate | null;
}

interface PlanFormProps {
  title: string;
  plan?: MaintenancePlan;
  equipmentId?: string;
}

const COMMON_INTERVAL_DAYS = [7, 30, 90, 365, 1095];
const formSchema = maintenancePlanInputSchema.extend(versionFields);

function getDefaultValues({ plan, equipmentId }: PlanFormProps): PlanValues {
  if (plan) return { ...plan, intervalDays: String(plan.intervalDays) };
  return {
    equipmentId: equipmentId ?? null,
    kind: 'preventive',
    title: '',
    description: '',
    intervalDays: '',
    nextDueOn: null,
  };
}

function KindField(binding: FieldBinding<MaintenancePlanKind>): ReactElement {
  const t = useTranslate();
  const options = MAINTENANCE_PLAN_KINDS.map((value) => ({ value, label: t(`maintenancePlans.kinds.${value}`) }));
  return (
    <>
      <ChoiceField label={t('maintenancePlans.form.kind')} options={options} {...binding} />
      <Text variant="secondary">{t(`maintenancePlans.form.kindHints.${binding.value}`)}</Text>
    </>
  );
}

function IntervalField({
  onPresetSelect,
  ...binding
}: FieldBinding<string> & { onPresetSelect(intervalDays: string): void }): ReactElement {
  const t = useTranslate();
  const options = COMMON_INTERVAL_DAYS.map((dayCount) => ({
    value: String(dayCount),
    label: formatInterval(dayCount, t),
  }));
  return (
    <>
      <NumberField
        label={t('maintenancePlans.form.interval')}
        unit={t('maintenancePlans.form.dayUnit')}
        keyboardType="number-pad"
        {...binding}
      />
      <ChipBar options={options} value={binding.value} onChange={onPresetSelect} />
    </>
  );
}

function MaintenancePlanForm(props: PlanFormProps): ReactElement {
  const { title, plan, equipmentId } = props;
  const t = useTranslate();
  const { today } = useTimeFormatter();
  const savePlan = useSaveRecord('maintenance_plan', plan);
  const { form, controller } = useSchemaForm({
    defaultValues: getDefaultValues(props),
    schema: formSchema,
    toInput: (values) => ({ ...values, intervalDays: toNumberInput(values.intervalDays) }),
    draftKey: ['maintenance-plan', plan?.id, equipmentId].join(':'),
    fieldsByErrorCode: { equipment_archived: 'equipmentId' },
    async onSubmit(input) {
      await savePlan(input);
      goBack();
      showSuccessToast(t('common.saved'));
    },
  });

  /** A statutory inspection gets no default date, because its last certificate sets that. */
  function selectPresetInterval(intervalDays: string): void {
    const { kind, nextDueOn } = form.state.values;
    form.setFieldValue('intervalDays', intervalDays);
    if (kind === 'preventive' && nextDueOn === null)
      form.setFieldValue('nextDueOn', addDays(today, Number(intervalDays)));
  }

  return (
    <FormScreen title={title} controller={controller}>
      {!plan && <form.Field name="equipmentId">{(field) => <EquipmentField {...bindField(field)} />}</form.Field>}
      <form.Field name="title">
        {(field) => <TextField label={t('maintenancePlans.form.title')} {...bindField(field)} />}
      </form.Field>
      <form.Field name="kind">{(field) => <KindField {...bindField(field)} />}</form.Field>
      <form.Field name="intervalDays">
        {(field) => <IntervalField onPresetSelect={selectPresetInterval} {...bindField(field)} />}
      </form.Field>
      <form.Field name="nextDueOn">
        {(field) => <DateField label={t('maintenancePlans.form.nextDueOn')} {...bindField(field)} />}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField
            label={t('maintenancePlans.form.instructions')}
            hint={t('common.optional')}
            multiline
            {...bindField(field)}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}

/** `equipmentId` pre-fills a new plan. */
export function MaintenancePlanFormScreen({
  planId,
  equipmentId,
}: {
  planId?: string;
  equipmentId?: string;
}): ReactElement {
  const t = useTranslate();
  const title = t(planId ? 'maintenancePlans.edit' : 'maintenancePlans.add');
  return (
    <RecordEditor title={title} recordType="maintenance_plan" recordId={planId} isAllowed={canEditMaintenancePlans}>
      {(plan) => <MaintenancePlanForm title={title} plan={plan} equipmentId={equipmentId} />}
    </RecordEditor>
  );
}
