import type { Plant } from '@plant-safety/domain/plants/plant-schema';
import type { Instant } from '@plant-safety/domain/time/instant';

export interface PlantInvite {
  plantId: string;
  code: string;
  expiresAt: Instant;
}

export interface PlantTables {
  plants: Omit<Plant, 'inviteCode' | 'inviteExpiresAt'>;
  plantInvites: PlantInvite;
}
