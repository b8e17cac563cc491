import {
  canAssignWorkOrder,
  canCancelWorkOrder,
  canPerformWorkOrder,
  canTakeWorkOrder,
  canVerifyWorkOrder,
} from '@plant-safety/domain/work-orders/work-order-permissions';
import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import Play from 'lucide-react-native/icons/play';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import type { ButtonProps } from '../../ui/button';
import type { MenuItem } from '../../ui/screens/action-menu';
import { WorkOrderCompletionSheet, WorkOrderEntrySheet } from './work-log-sheets';
import { WorkOrderAssignmentSheet } from './work-order-assignment-sheet';
import {
  WorkOrderCancellationSheet,
  WorkOrderSendBackSheet,
  WorkOrderVerificationSheet,
} from './work-order-closure-sheets';
import { workOrderCommands } from './work-order-commands';

const SHEETS = {
  assign: WorkOrderAssignmentSheet,
  log: WorkOrderEntrySheet,
  complete: WorkOrderCompletionSheet,
  verify: WorkOrderVerificationSheet,
  sendBack: WorkOrderSendBackSheet,
  cancel: WorkOrderCancellationSheet,
};

type SheetName = keyof typeof SHEETS;

interface WorkOrderActions {
  /** The user's next step. Empty when it is someone else's. */
  buttons: ButtonProps[];
  menuItems: (MenuItem | false)[];
  sheet: ReactElement | null;
}

function useButtons(workOrder: WorkOrder, openSheet: (name: SheetName) => void): ButtonProps[] {
  const t = useTranslate();
  const user = useCurrentUser();
  const { queueCommand } = useSession();
  const startWork = (): Promise<void> => queueCommand(workOrderCommands.start, workOrder.id, {});

  if (workOrder.state === 'open' && canAssignWorkOrder(user, workOrder)) {
    return [{ label: t('workOrders.assign.action'), icon: UserPlus, onPress: () => openSheet('assign') }];
  }
  if (canTakeWorkOrder(user, workOrder)) {
    return [{ label: t('workOrders.work.takeAndStart'), icon: Play, onPress: startWork }];
  }
  if (canVerifyWorkOrder(user, workOrder)) {
    return [
      { label: t('workOrders.verify.sendBack'), variant: 'secondary', onPress: () => openSheet('sendBack') },
      { label: t('workOrders.verify.action'), icon: Check, onPress: () => openSheet('verify') },
    ];
  }
  if (!canPerformWorkOrder(user, workOrder)) return [];
  if (workOrder.state === 'assigned') return [{ label: t('workOrders.work.start'), icon: Play, onPress: startWork }];
  return [
    { label: t('workOrders.work.log'), variant: 'secondary', onPress: () => openSheet('log') },
    { label: t('workOrders.work.complete'), icon: Check, onPress: () => openSheet('complete') },
  ];
}

function useMenuItems(workOrder: WorkOrder, openSheet: (name: SheetName) => void): (MenuItem | false)[] {
  const t = useTranslate();
  const user = useCurrentUser();
  const { runOnlineCommand } = useSession();
  const canReassign = workOrder.assigneeId !== null && canAssignWorkOrder(user, workOrder);
  const canLogAfterCompletion = workOrder.assigneeId === user.id && workOrder.state === 'done';
  return [
    canTakeWorkOrder(user, workOrder) && {
      label: t('workOrders.work.take'),
      icon: Hand,
      onPress: () => runOnlineCommand({ path: `/work-orders/${workOrder.id}/assign`, body: { assigneeId: user.id } }),
    },
    canReassign && { label: t('workOrders.assign.reassign'), icon: UserPlus, onPress: () => openSheet('assign') },
    canLogAfterCompletion && { label: t('workOrders.work.log'), icon: Clock, onPress: () => openSheet('log') },
    canCancelWorkOrder(user, workOrder) && {
      label: t('workOrders.cancel.action'),
      icon: Ban,
      isDestructive: true,
      onPress: () => openSheet('cancel'),
    },
  ];
}

/** The actions that the order's state and the user's role allow. */
export function useWorkOrderActions(workOrder: WorkOrder): WorkOrderActions {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  return {
    buttons: useButtons(workOrder, setSheetName),
    menuItems: useMenuItems(workOrder, setSheetName),
    sheet: OpenSheet && <OpenSheet workOrder={workOrder} onClose={() => setSheetName(null)} />,
  };
}
