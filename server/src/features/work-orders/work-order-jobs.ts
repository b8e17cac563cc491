import type { PlantContext } from '../../database/transaction-context';
import { notifyWorkOrderOverdue } from './work-order-notifications';
import { listNewlyOverdueWorkOrdersForUpdate, updateWorkOrderRow } from './work-order-repository';

export async function notifyOverdueWorkOrders(context: PlantContext): Promise<void> {
  const { transaction, now } = context;
  for (const workOrder of await listNewlyOverdueWorkOrdersForUpdate(transaction, now)) {
    await updateWorkOrderRow(transaction, { ...workOrder, overdueNotifiedAt: now });
    await notifyWorkOrderOverdue(context, workOrder);
  }
}
