import { z } from 'zod';
import { idSchema, instantSchema } from '../records/field-schemas';
import { RECORD_TYPES } from '../records/resource-paths';

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** In the recipient's language at the time of creation. */
  title: z.string(),
  body: z.string(),
  recordType: z.literal(RECORD_TYPES),
  recordId: idSchema,
  /** True when people may be in danger, such as for a major hazard. */
  urgent: z.boolean(),
  read: z.boolean(),
  at: instantSchema,
});

export type Notification = z.infer<typeof notificationSchema>;
