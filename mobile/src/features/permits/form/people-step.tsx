import { listEligibleApprovers, listUnfilledRoles } from '@plant-safety/domain/permits/permit-approvers';
import { listRequiredRoles } from '@plant-safety/domain/permits/permit-grade';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useCurrentUser } from '../../../session/use-records';
import { bindField } from '../../../ui/forms/field-frame';
import { Notice } from '../../../ui/notice';
import { MultiUserField, UserField } from '../../users/user-fields';
import { formatApproverRoles } from '../permit-text';
import { deriveFormGrade, getApproverIds } from './permit-values';
import type { PermitFormState } from './use-permit-form';
import { WorkersField } from './workers-field';

export function PeopleStep({ form, values, directory }: PermitFormState): ReactElement {
  const t = useTranslate();
  const requesterId = useCurrentUser().id;
  const grading = deriveFormGrade(values, directory);
  const eligibleApprovers = listEligibleApprovers(requesterId, directory);
  const unfilledRoles = grading ? listUnfilledRoles({ ...grading, requesterId }, directory) : [];
  return (
    <>
      <form.Field name="workers">{(field) => <WorkersField {...bindField(field)} />}</form.Field>
      <form.Field name="attendantId">
        {(field) => (
          <UserField
            label={t('permits.people.attendant')}
            hint={t('permits.form.attendantHint')}
            isEligible={(user) => !values.workers.some(({ userId }) => userId === user.id)}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="approverIds">
        {(field) => (
          <MultiUserField
            {...bindField(field)}
            label={t('permits.form.approvers')}
            hint={values.approverIds === null ? t('permits.form.suggested') : undefined}
            value={getApproverIds(values, requesterId, directory)}
            isEligible={(user) => eligibleApprovers.includes(user)}
          />
        )}
      </form.Field>
      {grading && (
        <Notice
          tone="brand"
          icon={Gauge}
          title={t('permits.form.requiredRoles', { roles: formatApproverRoles(listRequiredRoles(grading), t) })}
          text={
            unfilledRoles.length > 0
              ? t('permits.form.unfilledRoles', { roles: formatApproverRoles(unfilledRoles, t) })
              : null
          }
        />
      )}
    </>
  );
}
