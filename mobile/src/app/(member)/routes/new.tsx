export { RouteFormScreen as default } from '../../../features/routes/route-form-screen';
