import { canEditEquipment } from '../equipment/equipment-permissions';
import { canEditRiskPoints } from '../risk-points/risk-point-permissions';
import { canEditRoutes } from '../routes/route-permissions';
import { canEditCourses } from '../training/training-permissions';
import type { Actor } from '../users/user-schema';
import { IMPORT_KINDS, type ImportKind } from './import-schema';

const ROLE_CHECKS: Record<ImportKind, (actor: Actor) => boolean> = {
  equipment: canEditEquipment,
  'risk-points': canEditRiskPoints,
  routes: canEditRoutes,
  courses: canEditCourses,
};

export function canImportKind(actor: Actor, kind: ImportKind): boolean {
  return ROLE_CHECKS[kind](actor);
}

export function canImportRecords(actor: Actor): boolean {
  return IMPORT_KINDS.some((kind) => canImportKind(actor, kind));
}
