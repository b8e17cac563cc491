export { HazardListScreen as default } from '../../../features/hazards/hazard-list-screen';
