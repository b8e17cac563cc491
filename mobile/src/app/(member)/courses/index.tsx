export { CourseListScreen as default } from '../../../features/training/course-list-screen';
