import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TrainingResultScreen } from '../../../features/training/training-result-screen';

export default function TrainingResultRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TrainingResultScreen recordId={id} />;
}
