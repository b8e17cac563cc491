import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourseMaterialScreen } from '../../../../features/training/course-material-screen';

export default function CourseMaterialRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CourseMaterialScreen courseId={id} />;
}
