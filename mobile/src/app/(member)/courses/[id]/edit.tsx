import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourseFormScreen } from '../../../../features/training/course-form-screen';

export default function CourseFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CourseFormScreen courseId={id} />;
}
