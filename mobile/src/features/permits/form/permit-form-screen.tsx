import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useNow } from '../../../session/use-now';
import { useCurrentUser, useStoredRecord } from '../../../session/use-records';
import { useDefaultAreaId } from '../../areas/use-areas';
import type { PermitPrefill } from '../permit-navigation';
import { PermitForm } from './permit-form';
import { getDefaultLocation, getNewPermitValues } from './permit-values';

export function PermitFormScreen({ prefill }: { prefill: PermitPrefill }): ReactElement {
  const t = useTranslate();
  const equipment = useStoredRecord('equipment', prefill.equipmentId);
  const defaultAreaId = useDefaultAreaId();
  const defaultValues = {
    ...getNewPermitValues(useCurrentUser(), useNow()),
    description: prefill.description ?? '',
    location: getDefaultLocation(equipment),
    areaId: prefill.areaId ?? equipment?.areaId ?? defaultAreaId,
    equipmentId: prefill.equipmentId ?? null,
    workOrderId: prefill.workOrderId ?? null,
  };
  const draftKey = ['permit', prefill.workOrderId, prefill.equipmentId].join(':');
  return <PermitForm title={t('permits.request')} defaultValues={defaultValues} draftKey={draftKey} />;
}
