export { ProcessCardFormScreen as default } from '../../../features/process-cards/process-card-form-screen';
