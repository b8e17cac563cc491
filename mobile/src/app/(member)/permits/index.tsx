export { PermitListScreen as default } from '../../../features/permits/permit-list-screen';
