import { canEditPermit } from '@plant-safety/domain/permits/permit-permissions';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useCurrentUser } from '../../../session/use-records';
import { RecordLoader } from '../../../ui/records/record-loader';
import { RoleGuard } from '../../../ui/screens/role-guard';
import { usePermitGroup } from '../use-permits';
import { PermitForm } from './permit-form';
import { getDraftValues } from './permit-values';

function PermitEditForm({ permit }: { permit: Permit }): ReactElement {
  const t = useTranslate();
  const title = t('permits.form.editTitle');
  const { linkedPermit } = usePermitGroup(permit);
  // Judged once, because a submission from this form ends the draft before the screen closes.
  const [isEditable] = useState(canEditPermit(useCurrentUser(), permit));
  // The hot work draft has the fields of the whole pair.
  const [draftGroup] = useState(
    linkedPermit?.type === 'hot_work' && linkedPermit.state === 'draft'
      ? { permit: linkedPermit, linkedPermit: permit }
      : { permit, linkedPermit },
  );
  return (
    <RoleGuard title={title} isAllowed={() => isEditable}>
      <PermitForm
        title={title}
        draftGroup={draftGroup}
        defaultValues={getDraftValues(draftGroup)}
        draftKey={`permit-edit:${draftGroup.permit.id}`}
      />
    </RoleGuard>
  );
}

export function PermitEditScreen({ permitId }: { permitId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="permit" recordId={permitId} title={t('permits.form.editTitle')}>
      {(permit) => <PermitEditForm permit={permit} />}
    </RecordLoader>
  );
}
