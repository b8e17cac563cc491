import type { Handover } from '@plant-safety/domain/handovers/handover-schema';

export interface HandoverTables {
  handovers: Handover;
}
