import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LearnerProgressScreen } from '../../../../features/training/learner-progress-screen';

export default function LearnerProgressRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LearnerProgressScreen userId={id} />;
}
