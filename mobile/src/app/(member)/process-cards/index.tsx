export { ProcessCardListScreen as default } from '../../../features/process-cards/process-card-list-screen';
