import { workOrderAssignmentSchema } from '@plant-safety/domain/work-orders/work-order-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useSession } from '../../session/use-session';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { showSuccessToast } from '../../ui/toast';
import { UserField } from '../users/user-fields';
import { DueDateField, PAST_DUE_DATE_ISSUE } from './due-date-field';
import type { WorkOrderSheetProps } from './work-order-sheet-props';

export function WorkOrderAssignmentSheet({ workOrder, onClose }: WorkOrderSheetProps): ReactElement {
  const t = useTranslate();
  const now = useNow();
  const { runOnlineCommand } = useSession();
  const { form, controller } = useSchemaForm({
    defaultValues: { assigneeId: workOrder.assigneeId, dueAt: workOrder.dueAt },
    schema: workOrderAssignmentSchema.refine(
      ({ dueAt }) => !dueAt || dueAt === workOrder.dueAt || dueAt > now,
      PAST_DUE_DATE_ISSUE,
    ),
    fieldsByErrorCode: { no_verifier: 'assigneeId', no_hazard_verifier: 'assigneeId' },
    async onSubmit(body) {
      await runOnlineCommand({ path: `/work-orders/${workOrder.id}/assign`, body });
      onClose();
      showSuccessToast(t('workOrders.assign.done'));
    },
  });
  return (
    <FormSheet
      title={t('workOrders.assign.title')}
      submitLabel={t('workOrders.assign.action')}
      controller={controller}
      onClose={onClose}
    >
      <form.Field name="assigneeId">
        {(field) => <UserField label={t('workOrders.assign.assignee')} {...bindField(field)} />}
      </form.Field>
      {workOrder.maintenancePlanId === null && (
        <form.Field name="dueAt">{(field) => <DueDateField {...bindField(field)} />}</form.Field>
      )}
    </FormSheet>
  );
}
