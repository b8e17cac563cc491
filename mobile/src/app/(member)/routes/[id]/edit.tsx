import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteFormScreen } from '../../../../features/routes/route-form-screen';

export default function RouteFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RouteFormScreen routeId={id} />;
}
