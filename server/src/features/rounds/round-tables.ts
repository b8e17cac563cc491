import type { Result, Round } from '@plant-safety/domain/rounds/round-schema';
import type { Generated } from 'kysely';

export interface RoundTables {
  rounds: Omit<Round, 'results'>;
  results: Result & { plantId: Generated<string>; receiptIndex: Generated<number> };
}
