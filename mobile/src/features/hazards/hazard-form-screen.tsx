import { hazardInputSchema, type HazardGrade } from '@plant-safety/domain/hazards/hazard-schema';
import type { MajorHazardClause } from '@plant-safety/domain/hazards/major-hazard-clauses';
import type { RiskPoint } from '@plant-safety/domain/risk-points/risk-point-schema';
import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import { bindField } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { playHaptic } from '../../ui/haptics';
import { goBack } from '../../ui/navigation';
import { PhotoField } from '../../ui/photos/photo-field';
import { showSuccessToast } from '../../ui/toast';
import { AreaField } from '../areas/area-fields';
import { useDefaultAreaId } from '../areas/use-areas';
import { EquipmentField } from '../equipment/equipment-fields';
import { RiskPointField } from '../risk-points/risk-point-fields';
import { useActiveRiskPoints } from '../risk-points/use-risk-points';
import { hazardCommands } from './hazard-commands';
import type { HazardPrefill } from './hazard-navigation';
import { ClauseField, GradeField } from './major-hazard-fields';

interface HazardValues {
  title: string;
  description: string;
  grade: HazardGrade;
  clause: MajorHazardClause | null;
  photoUrls: string[];
  areaId: string | null;
  equipmentId: string | null;
  riskPointId: string | null;
  roundId: string | null;
  checkpointId: string | null;
}

/** Null when the equipment has no risk point or several. */
function findOnlyRiskPointId(riskPoints: RiskPoint[], equipmentId: string | null | undefined): string | null {
  const [first, second] = riskPoints.filter(({ equipmentIds }) => equipmentId && equipmentIds.includes(equipmentId));
  return first && !second ? first.id : null;
}

function getDefaultValues(prefill: HazardPrefill, defaultAreaId: string | null, riskPoints: RiskPoint[]): HazardValues {
  return {
    title: prefill.title ?? '',
    description: prefill.description ?? '',
    grade: 'general',
    clause: null,
    photoUrls: prefill.photoUrls ? prefill.photoUrls.split(',') : [],
    areaId: prefill.areaId ?? defaultAreaId,
    equipmentId: prefill.equipmentId ?? null,
    riskPointId: prefill.riskPointId ?? findOnlyRiskPointId(riskPoints, prefill.equipmentId),
    roundId: prefill.roundId ?? null,
    checkpointId: prefill.checkpointId ?? null,
  };
}

export function HazardFormScreen({ prefill }: { prefill: HazardPrefill }): ReactElement {
  const t = useTranslate();
  const { queueCommand, store } = useSession();
  const riskPoints = useActiveRiskPoints();
  const [hazardId] = useState(useServices().generateId);
  const { form, controller } = useSchemaForm({
    defaultValues: getDefaultValues(prefill, useDefaultAreaId(), riskPoints),
    schema: hazardInputSchema,
    draftKey: ['hazard', prefill.roundId, prefill.checkpointId, prefill.equipmentId, prefill.riskPointId].join(':'),
    async onSubmit(input) {
      await queueCommand(hazardCommands.report, hazardId, input);
      playHaptic('success');
      // The detail screen of a major hazard shows a warning until the server has it.
      if (input.grade === 'major') return router.replace(`/hazards/${hazardId}`);
      goBack();
      showSuccessToast(t(store.getState().isOnline ? 'hazards.form.reported' : 'outbox.savedOffline'));
    },
  });
  const areaId = useStore(form.store, ({ values }) => values.areaId);
  const grade = useStore(form.store, ({ values }) => values.grade);
  const equipmentId = useStore(form.store, ({ values }) => values.equipmentId);

  /** Replaces a pre-selected risk point, and keeps one that the user chose. */
  function selectEquipment(selectedId: string | null): void {
    const riskPointId = form.getFieldValue('riskPointId');
    if (riskPointId === null || riskPointId === findOnlyRiskPointId(riskPoints, equipmentId)) {
      form.setFieldValue('riskPointId', findOnlyRiskPointId(riskPoints, selectedId));
    }
    form.setFieldValue('equipmentId', selectedId);
  }

  return (
    <FormScreen title={t('hazards.report')} submitLabel={t('common.submit')} controller={controller}>
      <form.Field name="photoUrls">{(field) => <PhotoField {...bindField(field)} />}</form.Field>
      <form.Field name="title">
        {(field) => <TextField label={t('hazards.form.title')} {...bindField(field)} />}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField label={t('common.description')} hint={t('common.optional')} multiline {...bindField(field)} />
        )}
      </form.Field>
      <form.Field name="grade">
        {(field) => (
          <GradeField onClauseChange={(clause) => form.setFieldValue('clause', clause)} {...bindField(field)} />
        )}
      </form.Field>
      {grade === 'major' && <form.Field name="clause">{(field) => <ClauseField {...bindField(field)} />}</form.Field>}
      <form.Field name="areaId">{(field) => <AreaField {...bindField(field)} />}</form.Field>
      <form.Field name="equipmentId">
        {(field) => (
          <EquipmentField
            isOptional
            preferredAreaId={areaId}
            onAreaChange={(id) => form.setFieldValue('areaId', id)}
            {...bindField(field)}
            onChange={selectEquipment}
          />
        )}
      </form.Field>
      <form.Field name="riskPointId">
        {(field) => (
          <RiskPointField preferredEquipmentId={equipmentId} preferredAreaId={areaId} {...bindField(field)} />
        )}
      </form.Field>
    </FormScreen>
  );
}
