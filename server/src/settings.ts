import { z } from 'zod';

const APNS_VARIABLE_NAMES = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;

const limitSchema = z.coerce.number().int().min(1);

/** The defaults suit a plant whose 600 phones share one address, and scripts that use one session at full speed. */
export const rateLimitSettingsSchema = z.object({
  /** The comma-separated addresses or CIDR ranges whose X-Forwarded-For header names the client. */
  TRUSTED_PROXIES: z.string().default('loopback'),
  MAX_REQUESTS_PER_MINUTE: limitSchema.default(1_000_000),
  MAX_UPLOADS_PER_MINUTE: limitSchema.default(3000),
  MAX_TOKEN_FAILURES_PER_MINUTE: limitSchema.default(1200),
  MAX_LOGINS_PER_MINUTE: limitSchema.default(6000),
  MAX_REGISTRATIONS_PER_HOUR: limitSchema.default(2000),
  MAX_JOINS_PER_HOUR: limitSchema.default(30),
  MAX_MAILS_PER_HOUR: limitSchema.default(1000),
});

const variablesSchema = z.object({
  ...rateLimitSettingsSchema.shape,
  DATABASE_URL: z.string({ error: 'expected a PostgreSQL connection URL' }).min(1),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  FILE_DIRECTORY: z.string().default('files'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Plant Safety <plant-safety@localhost>'),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
});

export const settingsSchema = variablesSchema.superRefine((settings, context) => {
  const missingNames = APNS_VARIABLE_NAMES.filter((name) => !settings[name]);
  if (missingNames.length === APNS_VARIABLE_NAMES.length) return;
  for (const name of missingNames) {
    context.addIssue({ code: 'custom', path: [name], message: 'required when another APNs credential is set' });
  }
});

export type RateLimitSettings = z.infer<typeof rateLimitSettingsSchema>;
export type Settings = z.infer<typeof settingsSchema>;
