import {
  hazardAssignmentSchema,
  RECTIFICATION_PLAN_FIELDS,
  type Hazard,
  type HazardGrade,
} from '@plant-safety/domain/hazards/hazard-schema';
import { createIssueOptions } from '@plant-safety/domain/records/field-schemas';
import { addDays, toInstant } from '@plant-safety/domain/time/plant-time';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { usePlant } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { DateTimeField } from '../../ui/forms/date-time-fields';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { Section } from '../../ui/section';
import { showSuccessToast } from '../../ui/toast';
import { UserField } from '../users/user-fields';
import { ClauseField } from './major-hazard-fields';

const DEFAULT_DAY_COUNTS: Record<HazardGrade, number> = { general: 3, major: 1 };
const DEFAULT_DUE_TIME = '17:00';

export function HazardAssignmentSheet({ hazard, onClose }: { hazard: Hazard; onClose(): void }): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();
  const { timeZone } = usePlant();
  const { now, today } = useTimeFormatter();
  const defaultDueAt = toInstant(
    { date: addDays(today, DEFAULT_DAY_COUNTS[hazard.grade]), time: DEFAULT_DUE_TIME },
    timeZone,
  );
  const { form, controller } = useSchemaForm({
    defaultValues: {
      assigneeId: hazard.assigneeId,
      dueAt: hazard.dueAt !== null && hazard.dueAt > now ? hazard.dueAt : defaultDueAt,
      interimControl: hazard.interimControl ?? '',
      clause: hazard.clause,
      rectificationMeasures: hazard.rectificationMeasures ?? '',
      rectificationFunds: hazard.rectificationFunds ?? '',
      emergencyPlan: hazard.emergencyPlan ?? '',
    },
    schema: hazardAssignmentSchema.refine(
      ({ dueAt }) => dueAt > now,
      createIssueOptions('time_in_past', 'dueAt is in the past', ['dueAt']),
    ),
    draftKey: `hazard-assignment:${hazard.id}`,
    fieldsByErrorCode: { no_verifier: 'assigneeId' },
    async onSubmit(body) {
      await runOnlineCommand({ path: `/hazards/${hazard.id}/assign`, body });
      onClose();
      showSuccessToast(t('hazards.assign.done'));
    },
  });
  return (
    <FormSheet
      title={t('hazards.assign.title')}
      submitLabel={t('hazards.assign.action')}
      controller={controller}
      onClose={onClose}
    >
      <form.Field name="assigneeId">
        {(field) => <UserField label={t('hazards.assign.assignee')} {...bindField(field)} />}
      </form.Field>
      <form.Field name="dueAt">
        {(field) => <DateTimeField label={t('hazards.assign.dueAt')} {...bindField(field)} />}
      </form.Field>
      {hazard.grade === 'major' && (
        <>
          <form.Field name="interimControl">
            {(field) => (
              <TextField
                label={t('hazards.detail.interimControl')}
                hint={t('hazards.assign.interimControlHint')}
                multiline
                {...bindField(field)}
              />
            )}
          </form.Field>
          <form.Field name="clause">{(field) => <ClauseField {...bindField(field)} />}</form.Field>
          <Section title={t('hazards.major.plan')}>
            {RECTIFICATION_PLAN_FIELDS.map((fieldName) => (
              <form.Field key={fieldName} name={fieldName}>
                {(field) => (
                  <TextField
                    label={t(`hazards.major.${fieldName}`)}
                    hint={t('common.optional')}
                    multiline={fieldName !== 'rectificationFunds'}
                    {...bindField(field)}
                  />
                )}
              </form.Field>
            ))}
          </Section>
        </>
      )}
    </FormSheet>
  );
}
