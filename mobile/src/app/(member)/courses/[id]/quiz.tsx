import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QuizScreen } from '../../../../features/training/quiz-screen';

export default function QuizRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QuizScreen courseId={id} />;
}
