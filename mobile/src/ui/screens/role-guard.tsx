import type { User } from '@plant-safety/domain/users/user-schema';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../session/use-records';
import { NotAllowedState } from '../states/error-state';
import { Screen } from './screen';

interface RoleGuardProps {
  title: string;
  isAllowed(user: User): boolean;
  children: ReactElement;
}

/** Replaces a screen that a link opened for a user without the role. */
export function RoleGuard({ title, isAllowed, children }: RoleGuardProps): ReactElement {
  const user = useCurrentUser();
  if (isAllowed(user)) return children;
  return (
    <Screen title={title}>
      <NotAllowedState />
    </Screen>
  );
}
