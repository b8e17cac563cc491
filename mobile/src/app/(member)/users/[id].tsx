import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { UserDetailScreen } from '../../../features/users/user-detail-screen';

export default function UserDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UserDetailScreen userId={id} />;
}
