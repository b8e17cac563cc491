export { EquipmentListScreen as default } from '../../../features/equipment/equipment-list-screen';
