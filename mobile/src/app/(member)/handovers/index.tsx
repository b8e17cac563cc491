export { HandoverListScreen as default } from '../../../features/handovers/handover-list-screen';
