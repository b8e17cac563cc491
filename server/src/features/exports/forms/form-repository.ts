import { getFileId } from '@plant-safety/domain/files/file-schema';
import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { sql } from 'kysely';
import type { Transaction } from '../../../database/tables';
import type { FileRow } from '../../files/file-tables';
import { getRiskPoint } from '../../risk-points/risk-point-repository';

export interface HazardLinks {
  riskPointName: string | null;
  workOrderNumbers: string[];
  /** Lacks the photos that a phone has not uploaded yet. */
  photoFiles: FileRow[];
}

export async function getHazardLinks(transaction: Transaction, hazard: Hazard): Promise<HazardLinks> {
  const riskPoint = hazard.riskPointId ? await getRiskPoint(transaction, hazard.riskPointId) : null;
  const workOrders = await transaction
    .selectFrom('workOrders')
    .select('number')
    .where('hazardId', '=', hazard.id)
    .orderBy('createdAt')
    .execute();
  const fileIds = [...hazard.photoUrls, ...hazard.fixPhotoUrls].map(getFileId);
  const photoFiles = await transaction
    .selectFrom('files')
    .selectAll()
    .where(sql<boolean>`id = any(${fileIds})`)
    .execute();
  return {
    riskPointName: riskPoint?.name ?? null,
    workOrderNumbers: workOrders.flatMap(({ number }) => number ?? []),
    photoFiles,
  };
}
