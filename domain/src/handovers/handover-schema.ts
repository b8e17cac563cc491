import { z } from 'zod';
import { equipmentSchema } from '../equipment/equipment-schema';
import { hazardSchema } from '../hazards/hazard-schema';
import { permitSchema } from '../permits/permit-schema';
import { createFields, idSchema, instantSchema, requiredTextSchema } from '../records/field-schemas';
import { createValueListSchema, listFilterSchema } from '../records/list-schemas';
import { resultSchema, roundSchema } from '../rounds/round-schema';

const HANDOVER_STATES = ['awaiting_acceptance', 'accepted'] as const;

/** Copies of the fields that a handover shows, so that no later change of a record alters it. */
export const handoverSummarySchema = z.object({
  majorHazards: z.array(hazardSchema.pick({ id: true, number: true, title: true, state: true })),
  unclosedPermits: z.array(permitSchema.pick({ id: true, number: true, type: true, description: true, state: true })),
  abnormalResults: z.array(
    resultSchema.pick({
      id: true,
      roundId: true,
      checkpointName: true,
      equipmentId: true,
      value: true,
      unit: true,
      min: true,
      max: true,
      at: true,
    }),
  ),
  missedRounds: z.array(roundSchema.pick({ id: true, routeName: true, dueAt: true })),
  equipmentUnderRepair: z.array(equipmentSchema.pick({ id: true, tag: true, name: true })),
});

export const handoverSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  areaId: idSchema,
  state: z.enum(HANDOVER_STATES),
  shiftKind: z.enum(['day', 'evening', 'night']),
  shiftStartAt: instantSchema,
  shiftEndAt: instantSchema,
  summary: handoverSummarySchema,
  note: z.string(),
  /** The outgoing person. */
  authorId: idSchema,
  /** The incoming person whom the author named. Any other member can accept instead. */
  recipientId: idSchema.nullable(),
  acceptorId: idSchema.nullable(),
  acceptedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

/** See `getHandoverShift` for the default of `shiftStartAt`. */
export const handoverScopeSchema = z.object({ areaId: idSchema, shiftStartAt: instantSchema.optional() });

export const handoverInputSchema = handoverScopeSchema.extend({
  ...createFields,
  note: requiredTextSchema,
  recipientId: idSchema.nullish(),
});

export const handoverFilterSchema = listFilterSchema.extend({
  state: createValueListSchema(HANDOVER_STATES).optional(),
  areaId: idSchema.optional(),
});

export type Handover = z.infer<typeof handoverSchema>;
export type HandoverSummary = z.infer<typeof handoverSummarySchema>;
export type HandoverScope = z.infer<typeof handoverScopeSchema>;
export type HandoverInput = z.infer<typeof handoverInputSchema>;
export type HandoverFilter = z.infer<typeof handoverFilterSchema>;
