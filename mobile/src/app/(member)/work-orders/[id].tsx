import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WorkOrderDetailScreen } from '../../../features/work-orders/work-order-detail-screen';

export default function WorkOrderDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WorkOrderDetailScreen workOrderId={id} />;
}
