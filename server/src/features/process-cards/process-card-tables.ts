import type { Parameter, ProcessCard, Revision } from '@plant-safety/domain/process-cards/process-card-schema';
import type { Generated } from 'kysely';

interface CardReference {
  plantId: Generated<string>;
  cardId: string;
}

export interface ProcessCardTables {
  processCards: Omit<ProcessCard, 'parameters'>;
  processCardRevisions: CardReference & Omit<Revision, 'changes'>;
  parameters: CardReference & { id: string };
  parameterVersions: CardReference & Parameter & { cardVersion: number; parameterIndex: number };
}
