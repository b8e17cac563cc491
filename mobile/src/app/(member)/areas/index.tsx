export { AreaListScreen as default } from '../../../features/areas/area-list-screen';
