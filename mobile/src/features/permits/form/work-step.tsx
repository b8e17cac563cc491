import { HEIGHT_HAZARD_FACTORS, HOT_WORK_ZONES } from '@plant-safety/domain/permits/permit-schema';
import { addDuration, getDurationMs, type Instant } from '@plant-safety/domain/time/instant';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useRecordTable } from '../../../session/use-records';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { ListCard } from '../../../ui/card';
import { DateTimeField } from '../../../ui/forms/date-time-fields';
import { bindField, FieldFrame } from '../../../ui/forms/field-frame';
import { MultiSelectField } from '../../../ui/forms/select-field';
import { NumberField, TextField } from '../../../ui/forms/text-field';
import { CheckRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { AreaField } from '../../areas/area-fields';
import { EquipmentField } from '../../equipment/equipment-fields';
import { formatGradeReason } from '../permit-text';
import { PermitTypeField } from './permit-type-field';
import { deriveFormGrade, getDefaultLocation } from './permit-values';
import type { PermitFormState } from './use-permit-form';

function GradeFields({ form, values: { type, insideVessel }, isSavedDraft }: PermitFormState): ReactElement | null {
  const t = useTranslate();
  if (type === 'hot_work') {
    return (
      <>
        <form.Field name="hotWorkZone">
          {(field) => (
            <FieldFrame label={t('permits.form.zone')} error={bindField(field).error}>
              <ListCard>
                {HOT_WORK_ZONES.map((zone) => (
                  <CheckRow
                    key={zone}
                    role="radio"
                    title={t(`permits.grade.zones.${zone}`)}
                    value={field.state.value === zone}
                    onChange={() => field.handleChange(zone)}
                  />
                ))}
              </ListCard>
            </FieldFrame>
          )}
        </form.Field>
        {(insideVessel || !isSavedDraft) && (
          <form.Field name="insideVessel">
            {(field) => (
              <ListCard>
                <CheckRow
                  title={t('permits.form.insideVessel')}
                  subtitle={t('permits.form.insideVesselHint')}
                  disabled={isSavedDraft}
                  {...bindField(field)}
                />
              </ListCard>
            )}
          </form.Field>
        )}
      </>
    );
  }
  if (type === 'work_at_height') {
    const options = HEIGHT_HAZARD_FACTORS.map((factor) => ({
      value: factor,
      label: t(`permits.grade.factors.${factor}`),
    }));
    return (
      <>
        <form.Field name="heightMeters">
          {(field) => <NumberField label={t('permits.form.height')} unit="m" {...bindField(field)} />}
        </form.Field>
        <form.Field name="heightHazardFactors">
          {(field) => (
            <MultiSelectField
              label={t('permits.form.heightFactors')}
              placeholder={t('permits.form.none')}
              options={options}
              {...bindField(field)}
            />
          )}
        </form.Field>
      </>
    );
  }
  if (type !== 'lifting') return null;
  return (
    <form.Field name="loadTonnes">
      {(field) => <NumberField label={t('permits.form.load')} unit="t" {...bindField(field)} />}
    </form.Field>
  );
}

function LocationFields({ form, values }: PermitFormState): ReactElement {
  const t = useTranslate();
  const equipmentTable = useRecordTable('equipment');
  const getLocation = (equipmentId: string | null): string => getDefaultLocation(equipmentTable.get(equipmentId ?? ''));

  /** Replaces a pre-filled location, which would name other equipment, and keeps one that the user typed. */
  function selectEquipment(equipmentId: string | null): void {
    if (values.location === getLocation(values.equipmentId)) form.setFieldValue('location', getLocation(equipmentId));
    form.setFieldValue('equipmentId', equipmentId);
  }

  return (
    <>
      <form.Field name="areaId">{(field) => <AreaField {...bindField(field)} />}</form.Field>
      <form.Field name="equipmentId">
        {(field) => (
          <EquipmentField
            isOptional
            preferredAreaId={values.areaId}
            onAreaChange={(areaId) => form.setFieldValue('areaId', areaId)}
            {...bindField(field)}
            onChange={selectEquipment}
          />
        )}
      </form.Field>
      <form.Field name="location">
        {(field) => <TextField label={t('permits.form.location')} {...bindField(field)} />}
      </form.Field>
    </>
  );
}

function WindowFields({ form, values: { startAt, endAt } }: PermitFormState): ReactElement {
  const t = useTranslate();
  const { formatDuration } = useTimeFormatter();
  const durationMs = getDurationMs(startAt, endAt);

  function moveWindow(newStartAt: Instant): void {
    form.setFieldValue('startAt', newStartAt);
    if (durationMs > 0) form.setFieldValue('endAt', addDuration(newStartAt, durationMs));
  }

  return (
    <>
      <DateTimeField label={t('permits.form.startAt')} value={startAt} onChange={moveWindow} />
      <form.Field name="endAt">
        {(field) => (
          <DateTimeField
            label={t('permits.form.endAt')}
            hint={durationMs > 0 ? t('permits.form.duration', { duration: formatDuration(durationMs) }) : undefined}
            {...bindField(field)}
          />
        )}
      </form.Field>
    </>
  );
}

export function WorkStep(props: PermitFormState): ReactElement {
  const t = useTranslate();
  const { form, values, directory, isSavedDraft } = props;
  const grading = deriveFormGrade(values, directory);
  return (
    <>
      <form.Field name="type">{(field) => <PermitTypeField isFixed={isSavedDraft} {...bindField(field)} />}</form.Field>
      <GradeFields {...props} />
      {grading?.grade && (
        <Notice
          tone="brand"
          icon={Gauge}
          title={t(`permits.grade.names.${grading.grade}`)}
          text={formatGradeReason(grading, t)}
        />
      )}
      <form.Field name="description">
        {(field) => <TextField label={t('permits.form.description')} {...bindField(field)} />}
      </form.Field>
      <LocationFields {...props} />
      <WindowFields {...props} />
    </>
  );
}
