export { RouteListScreen as default } from '../../../features/routes/route-list-screen';
