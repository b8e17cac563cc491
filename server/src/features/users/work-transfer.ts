import type { User } from '@plant-safety/domain/users/user-schema';

/** The transfer of a deactivated user's open work. It never fails: work that the successor cannot take is unassigned. */
export interface WorkTransfer {
  userId: string;
  successor: User | null;
}
