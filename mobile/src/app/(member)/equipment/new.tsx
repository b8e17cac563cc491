export { EquipmentFormScreen as default } from '../../../features/equipment/equipment-form-screen';
