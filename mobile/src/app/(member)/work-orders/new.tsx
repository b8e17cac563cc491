import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WorkOrderFormScreen } from '../../../features/work-orders/work-order-form-screen';
import type { WorkOrderPrefill } from '../../../features/work-orders/work-order-navigation';

export default function WorkOrderFormRoute(): ReactElement {
  return <WorkOrderFormScreen prefill={useLocalSearchParams<WorkOrderPrefill>()} />;
}
