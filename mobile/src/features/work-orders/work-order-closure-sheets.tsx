import { getStatusAfterRepair } from '@plant-safety/domain/work-orders/equipment-repair-status';
import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ReasonSheet } from '../../ui/forms/reason-sheet';
import { playHaptic } from '../../ui/haptics';
import { CheckRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { useOpenWorkOrders } from './use-work-orders';
import { BlockingPermitNotices } from './work-order-notices';
import type { WorkOrderSheetProps } from './work-order-sheet-props';

/** Describes the status that the equipment gets when its started order reaches `closedOrder.state`. */
function useEquipmentOutcome(closedOrder: WorkOrder, leaveStopped: boolean): { isLastRepair: boolean; text: string } {
  const t = useTranslate();
  const equipment = useStoredRecord('equipment', closedOrder.equipmentId);
  const otherOrders = useOpenWorkOrders().filter(
    ({ id, equipmentId }) => equipmentId === closedOrder.equipmentId && id !== closedOrder.id,
  );
  const status = getStatusAfterRepair(closedOrder, otherOrders, leaveStopped);
  return {
    isLastRepair: status !== 'under_repair',
    text: t(`workOrders.equipmentOutcomes.${status}`, { tag: equipment?.tag ?? null }),
  };
}

export function WorkOrderVerificationSheet({ workOrder, onClose }: WorkOrderSheetProps): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();
  const [leaveStopped, setLeaveStopped] = useState(false);
  const outcome = useEquipmentOutcome({ ...workOrder, state: 'verified' }, leaveStopped);

  async function acceptRepair(): Promise<void> {
    await runOnlineCommand({ path: `/work-orders/${workOrder.id}/verify`, body: { accepted: true, leaveStopped } });
    playHaptic('success');
    onClose();
    showSuccessToast(t('workOrders.verify.done'));
  }

  return (
    <Sheet
      title={t('workOrders.verify.title')}
      footer={<Button icon={Check} label={t('workOrders.verify.submit')} onPress={acceptRepair} />}
      onClose={onClose}
    >
      <BlockingPermitNotices workOrder={workOrder} />
      <Text color="textSecondary">{outcome.text}</Text>
      {outcome.isLastRepair && (
        <ListCard>
          <CheckRow
            title={t('workOrders.verify.leaveStopped')}
            subtitle={t('workOrders.verify.leaveStoppedHint')}
            value={leaveStopped}
            onChange={setLeaveStopped}
          />
        </ListCard>
      )}
    </Sheet>
  );
}

export function WorkOrderSendBackSheet({ workOrder, onClose }: WorkOrderSheetProps): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();
  const path = `/work-orders/${workOrder.id}/verify`;
  return (
    <ReasonSheet
      title={t('workOrders.verify.sendBack')}
      submitLabel={t('workOrders.verify.sendBack')}
      suggestions={[t('workOrders.verify.stillFaulty'), t('workOrders.verify.siteNotCleared')]}
      onSubmit={({ note }) => runOnlineCommand({ path, body: { accepted: false, note } })}
      onClose={onClose}
    />
  );
}

export function WorkOrderCancellationSheet({ workOrder, onClose }: WorkOrderSheetProps): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();
  const plan = useStoredRecord('maintenance_plan', workOrder.maintenancePlanId);
  const outcome = useEquipmentOutcome({ ...workOrder, state: 'cancelled' }, false);
  const consequences = [workOrder.startedAt && outcome.text, plan && t(`workOrders.cancel.planOutcomes.${plan.kind}`)];
  return (
    <ReasonSheet
      title={t('workOrders.cancel.action')}
      submitLabel={t('workOrders.cancel.action')}
      text={consequences.filter(Boolean).join('\n')}
      isDestructive
      suggestions={[t('workOrders.cancel.notNeeded'), t('workOrders.cancel.duplicate')]}
      onSubmit={(body) => runOnlineCommand({ path: `/work-orders/${workOrder.id}/cancel`, body })}
      onClose={onClose}
    />
  );
}
