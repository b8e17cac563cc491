import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourseDetailScreen } from '../../../../features/training/course-detail-screen';

export default function CourseDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CourseDetailScreen courseId={id} />;
}
