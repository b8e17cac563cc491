import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProcessCardFormScreen } from '../../../../features/process-cards/process-card-form-screen';

export default function ProcessCardFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProcessCardFormScreen cardId={id} />;
}
