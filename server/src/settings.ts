import { z } from 'zod';

export const settingsSchema = z.object({
  DATABASE_URL: z.string({ error: 'expected a PostgreSQL connection URL' }).min(1),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  FILE_DIRECTORY: z.string().default('files'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Plant Safety <plant-safety@localhost>'),
});
