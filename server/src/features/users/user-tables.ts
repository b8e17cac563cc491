import type { User } from '@plant-safety/domain/users/user-schema';
import type { Generated } from 'kysely';

export interface UserTables {
  users: Omit<User, 'areaIds'>;
  userAreas: { plantId: Generated<string>; userId: string; areaId: string };
}
