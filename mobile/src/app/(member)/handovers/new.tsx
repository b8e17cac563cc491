export { HandoverFormScreen as default } from '../../../features/handovers/handover-form-screen';
