export { TrainingProgressScreen as default } from '../../../features/training/training-progress-screen';
