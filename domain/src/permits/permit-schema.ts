import { z } from 'zod';
import { idSchema, instantSchema, localDateSchema } from '../records/field-schemas';
import { createHistorySchema } from '../records/history-event';
import { gasTestSchema } from './gas-test-schema';
import { MEASURE_KEYS } from './permit-checklists';

export const PERMIT_TYPES = [
  'hot_work',
  'confined_space',
  'work_at_height',
  'lifting',
  'electrical',
  'excavation',
  'blinding',
  'road_closure',
] as const;
export const PERMIT_STATES = [
  'draft',
  'pending',
  'approved',
  'active',
  'suspended',
  'closed',
  'rejected',
  'cancelled',
  'expired',
] as const;
export const HOT_WORK_ZONES = ['live_equipment', 'hazardous_area', 'other'] as const;
export const HEIGHT_HAZARD_FACTORS = [
  'wind',
  'cold',
  'slippery',
  'poor_light',
  'live_conductors',
  'unstable_footing',
  'toxic_air',
] as const;
/** A permit needs the first one, two or three, by the severity of its grade. */
export const APPROVER_ROLES = ['supervisor', 'ehs', 'plant_manager'] as const;

const PERMIT_ACTIONS = [
  'created',
  'submitted',
  'approved',
  'rejected',
  'cancelled',
  'linked_rejected',
  'started',
  'suspended',
  'gas_test_failed',
  'released',
  'resumed',
  'closed',
  'expired',
  'closed_out',
  'transferred',
  'stopped_by_deactivation',
] as const;

const measureSchema = z.object({
  id: idSchema,
  /** Null for a measure that the requester added. */
  key: z.literal(MEASURE_KEYS).nullable(),
  /** In the requester's language. */
  text: z.string(),
  checked: z.boolean(),
  notApplicableReason: z.string().nullable(),
  checkedById: idSchema.nullable(),
  checkedAt: instantSchema.nullable(),
});

const workerSchema = z.object({
  name: z.string(),
  /** Null for an outside contractor. */
  userId: idSchema.nullable(),
  /** As the requester entered it. A member's registered certificates apply in addition. */
  certificateExpiresOn: localDateSchema.nullable(),
});

const approvalSchema = z.object({
  userId: idSchema,
  decision: z.enum(['approved', 'rejected']),
  note: z.string().nullable(),
  at: instantSchema,
});

export const entrySchema = z.object({
  id: idSchema,
  name: z.string(),
  userId: idSchema.nullable(),
  direction: z.enum(['in', 'out']),
  recorderId: idSchema,
  /** Capture time. */
  at: instantSchema,
  receivedAt: instantSchema,
});

export const permitSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  number: z.string(),
  type: z.enum(PERMIT_TYPES),
  /** Can lag behind `endAt` until the expiry job runs; rules use `getEffectiveState`. */
  state: z.enum(PERMIT_STATES),
  description: z.string(),
  location: z.string(),
  areaId: idSchema,
  equipmentId: idSchema.nullable(),
  workOrderId: idSchema.nullable(),
  /** The other permit of hot work inside a vessel. */
  linkedPermitId: idSchema.nullable(),
  startAt: instantSchema,
  /** Exclusive. */
  endAt: instantSchema,
  hotWorkZone: z.enum(HOT_WORK_ZONES).nullable(),
  heightMeters: z.number().nullable(),
  heightHazardFactors: z.array(z.enum(HEIGHT_HAZARD_FACTORS)),
  loadTonnes: z.number().nullable(),
  grade: z.enum(['special', '1', '2', '3', '4']).nullable(),
  /** The condition that made the grade one step more severe. */
  gradeUpgrade: z.enum(['night', 'weekend', 'holiday', 'hazard_factor']).nullable(),
  requesterId: idSchema,
  attendantId: idSchema.nullable(),
  workers: z.array(workerSchema),
  approverIds: z.array(idSchema),
  /** The required approver roles that no member but the requester holds. */
  unfilledRoles: z.array(z.enum(APPROVER_ROLES)),
  approvals: z.array(approvalSchema),
  measures: z.array(measureSchema),
  /** In order of receipt. */
  gasTests: z.array(gasTestSchema),
  /** The highest flammable reading among the last tests of the sample points. */
  gasTestPct: z.number().nullable(),
  /** The entry and exit log of a confined space, in order of receipt. */
  entries: z.array(entrySchema),
  /** True from a manual suspension by anyone but the requester until an approver's release. */
  needsRelease: z.boolean(),
  startedAt: instantSchema.nullable(),
  /** The close-out of a permit that expired after its start. */
  closedOutAt: instantSchema.nullable(),
  /** Set in every final state, once no close-out is outstanding. */
  closedAt: instantSchema.nullable(),
  expiryWarnedAt: instantSchema.nullable(),
  retestPromptedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  history: createHistorySchema(PERMIT_ACTIONS),
});

export type Permit = z.infer<typeof permitSchema>;
export type PermitType = Permit['type'];
export type PermitState = Permit['state'];
export type PermitGrade = NonNullable<Permit['grade']>;
export type PermitAction = (typeof PERMIT_ACTIONS)[number];
export type PermitMeasure = z.infer<typeof measureSchema>;
export type PermitWorker = z.infer<typeof workerSchema>;
export type PermitApproval = z.infer<typeof approvalSchema>;
export type PermitEntry = z.infer<typeof entrySchema>;
export type HotWorkZone = (typeof HOT_WORK_ZONES)[number];
export type ApproverRole = (typeof APPROVER_ROLES)[number];
