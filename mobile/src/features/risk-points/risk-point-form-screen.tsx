import { versionFields } from '@plant-safety/domain/records/field-schemas';
import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import { RISK_RATINGS, type RiskRating } from '@plant-safety/domain/risk-points/risk-level';
import { canEditRiskPoints } from '@plant-safety/domain/risk-points/risk-point-permissions';
import { riskPointInputSchema, type RiskPoint } from '@plant-safety/domain/risk-points/risk-point-schema';
import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { useSaveRecord } from '../../session/use-save-record';
import { ChoiceField } from '../../ui/forms/choice-field';
import { bindField, type FieldProps } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { goBack } from '../../ui/navigation';
import { Notice } from '../../ui/notice';
import { RecordEditor } from '../../ui/records/record-editor';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { showSuccessToast } from '../../ui/toast';
import { AreaField } from '../areas/area-fields';
import { useDefaultAreaId } from '../areas/use-areas';
import { MultiEquipmentField } from '../equipment/equipment-fields';
import { UserField } from '../users/user-fields';
import { MeasureListField } from './measure-list';
import { RiskScoreCard } from './risk-score-card';

interface RiskPointValues extends Pick<RiskPoint, 'name' | 'measures' | 'equipmentIds'> {
  areaId: string | null;
  ownerId: string | null;
  likelihood: RiskRating | null;
  severity: RiskRating | null;
}

const riskPointFormSchema = riskPointInputSchema.safeExtend(versionFields);
const RATING_OPTIONS = RISK_RATINGS.map((rating) => ({ value: rating, label: String(rating) }));

function RatingField({
  scale,
  ...props
}: FieldProps<RiskRating | null> & { scale: 'likelihoods' | 'severities' }): ReactElement {
  const t = useTranslate();
  const hint = props.value
    ? t(`riskPoints.${scale}.${props.value}`)
    : `${t(`riskPoints.${scale}.1`)} → ${t(`riskPoints.${scale}.5`)}`;
  return <ChoiceField hint={hint} options={RATING_OPTIONS} columnCount={RATING_OPTIONS.length} {...props} />;
}

function RiskPointForm({ title, riskPoint }: { title: string; riskPoint?: RiskPoint }): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const defaultAreaId = useDefaultAreaId();
  const saveRiskPoint = useSaveRecord('risk_point', riskPoint);
  const defaultValues: RiskPointValues = riskPoint ?? {
    name: '',
    areaId: defaultAreaId,
    ownerId: user.id,
    likelihood: null,
    severity: null,
    measures: [],
    equipmentIds: [],
  };
  const { form, controller } = useSchemaForm({
    defaultValues,
    schema: riskPointFormSchema,
    draftKey: `risk-point:${riskPoint?.id ?? 'new'}`,
    async onSubmit(input) {
      const { id } = await saveRiskPoint(input);
      if (riskPoint) goBack();
      else router.replace(getRecordPath('risk_point', id));
      showSuccessToast(t('common.saved'));
    },
  });
  const { likelihood, severity, areaId } = useStore(form.store, ({ values }) => values);
  return (
    <FormScreen title={title} controller={controller}>
      <form.Field name="name">{(field) => <TextField label={t('riskPoints.name')} {...bindField(field)} />}</form.Field>
      <form.Field name="areaId">{(field) => <AreaField {...bindField(field)} />}</form.Field>
      <form.Field name="likelihood">
        {(field) => <RatingField label={t('riskPoints.likelihood')} scale="likelihoods" {...bindField(field)} />}
      </form.Field>
      <form.Field name="severity">
        {(field) => <RatingField label={t('riskPoints.severity')} scale="severities" {...bindField(field)} />}
      </form.Field>
      {likelihood && severity ? (
        <RiskScoreCard likelihood={likelihood} severity={severity} />
      ) : (
        <Notice tone="neutral" icon={RECORD_ICONS.risk_point} title={t('riskPoints.scorePrompt')} />
      )}
      <form.Field name="measures">{(field) => <MeasureListField {...bindField(field)} />}</form.Field>
      <form.Field name="equipmentIds">
        {(field) => <MultiEquipmentField hint={t('common.optional')} preferredAreaId={areaId} {...bindField(field)} />}
      </form.Field>
      <form.Field name="ownerId">
        {(field) => <UserField label={t('riskPoints.owner')} {...bindField(field)} />}
      </form.Field>
    </FormScreen>
  );
}

export function RiskPointFormScreen({ riskPointId }: { riskPointId?: string }): ReactElement {
  const t = useTranslate();
  const title = t(riskPointId ? 'riskPoints.edit' : 'riskPoints.add');
  return (
    <RecordEditor title={title} recordType="risk_point" recordId={riskPointId} isAllowed={canEditRiskPoints}>
      {(riskPoint) => <RiskPointForm title={title} riskPoint={riskPoint} />}
    </RecordEditor>
  );
}
