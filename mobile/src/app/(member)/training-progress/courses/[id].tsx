import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourseProgressScreen } from '../../../../features/training/course-progress-screen';

export default function CourseProgressRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CourseProgressScreen courseId={id} />;
}
