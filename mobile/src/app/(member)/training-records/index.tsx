export { TrainingRecordScreen as default } from '../../../features/training/training-record-screen';
