import { z } from 'zod';
import { hazardSchema } from '../hazards/hazard-schema';
import { permitSchema } from '../permits/permit-schema';
import { idSchema, instantSchema, localDateSchema } from '../records/field-schemas';
import { listFilterSchema } from '../records/list-schemas';
import { roundSchema } from '../rounds/round-schema';
import { trainingCompletionSchema } from '../training/training-progress';
import { workOrderSchema } from '../work-orders/work-order-schema';
import { DAILY_FIGURES, FIGURES } from './dashboard-figures';

export const figureCountsSchema = z.record(z.enum(FIGURES), z.int());

export const dashboardSchema = z.object({
  computedAt: instantSchema,
  counts: figureCountsSchema,
  roundsCompletionPct: z.int().nullable(),
  /** For the 30 days before the period. */
  previousRoundsCompletionPct: z.int().nullable(),
  onTimeFixPct: z.int().nullable(),
  /** The plant's last 30 days, ending today. */
  dates: z.array(localDateSchema),
  /** One count for each of `dates`. */
  dailyCounts: z.record(z.enum(DAILY_FIGURES), z.array(z.int())),
  /** Most open hazards first. */
  openHazardsByArea: z.array(z.object({ areaId: idSchema, majorCount: z.int(), generalCount: z.int() })),
  /** The equipment with the most hazard reports in the period, at least two each. */
  repeatedHazards: z.array(z.object({ equipmentId: idSchema, hazardCount: z.int() })),
  training: trainingCompletionSchema.omit({ courses: true, users: true }),
});

export const figureItemSchema = z.discriminatedUnion('recordType', [
  z.object({ recordType: z.literal('hazard'), record: hazardSchema }),
  z.object({ recordType: z.literal('permit'), record: permitSchema }),
  z.object({ recordType: z.literal('round'), record: roundSchema }),
  z.object({ recordType: z.literal('work_order'), record: workOrderSchema }),
]);

export const dashboardFilterSchema = z.object({ areaId: idSchema.optional() });
export const figureFilterSchema = dashboardFilterSchema.extend({ equipmentId: idSchema.optional() });
export const figureSelectionSchema = figureFilterSchema.extend({ figure: z.enum(FIGURES) });
export const figureListFilterSchema = figureSelectionSchema.extend(listFilterSchema.omit({ search: true }).shape);

export type Dashboard = z.infer<typeof dashboardSchema>;
export type FigureCounts = z.infer<typeof figureCountsSchema>;
export type FigureItem = z.infer<typeof figureItemSchema>;
export type DashboardFilter = z.infer<typeof dashboardFilterSchema>;
export type FigureFilter = z.infer<typeof figureFilterSchema>;
export type FigureSelection = z.infer<typeof figureSelectionSchema>;
export type FigureListFilter = z.infer<typeof figureListFilterSchema>;
