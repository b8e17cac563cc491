import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useNow } from '../../../session/use-now';
import { useStoredRecord } from '../../../session/use-records';
import { RecordLoader } from '../../../ui/records/record-loader';
import { PermitForm } from './permit-form';
import { getCopyValues } from './permit-values';

/** A pair is copied from its hot work permit. */
function PermitCopyForm({ permit }: { permit: Permit }): ReactElement {
  const t = useTranslate();
  const now = useNow();
  // Every open work order is in the working set.
  const isWorkOrderOpen = useStoredRecord('work_order', permit.workOrderId)?.closedAt === null;
  if (permit.type === 'confined_space' && permit.linkedPermitId)
    return <PermitCopyScreen permitId={permit.linkedPermitId} />;
  const defaultValues = { ...getCopyValues(permit, now), workOrderId: isWorkOrderOpen ? permit.workOrderId : null };
  return (
    <PermitForm title={t('permits.request')} defaultValues={defaultValues} draftKey={`permit-copy:${permit.id}`} />
  );
}

export function PermitCopyScreen({ permitId }: { permitId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="permit" recordId={permitId} title={t('permits.request')}>
      {(permit) => <PermitCopyForm permit={permit} />}
    </RecordLoader>
  );
}
