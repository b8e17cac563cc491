export { FigureListScreen as default } from '../../../features/dashboard/figure-list-screen';
