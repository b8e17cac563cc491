export { CourseFormScreen as default } from '../../../features/training/course-form-screen';
