export { WorkOrderListScreen as default } from '../../../features/work-orders/work-order-list-screen';
