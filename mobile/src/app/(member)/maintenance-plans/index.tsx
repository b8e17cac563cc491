export { MaintenancePlanListScreen as default } from '../../../features/maintenance-plans/maintenance-plan-list-screen';
