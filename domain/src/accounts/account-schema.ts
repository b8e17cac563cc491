import { z } from 'zod';
import { createTextSchema, instantSchema, nameSchema } from '../records/field-schemas';
import { languageSchema, userSchema } from '../users/user-schema';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const RESET_CODE_VALIDITY_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).check(z.email());
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const pushProviderSchema = z.enum(['apns', 'fcm']);

export const registrationInputSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  language: languageSchema.optional(),
});

export const loginInputSchema = z.object({ email: emailSchema, password: z.string().min(1).max(MAX_PASSWORD_LENGTH) });
export const resetRequestInputSchema = z.object({ email: emailSchema });

export const passwordResetInputSchema = z.object({
  email: emailSchema,
  code: createTextSchema(20)
    .overwrite((code) => code.normalize('NFKC').replace(/\s/g, ''))
    .min(1),
  password: newPasswordSchema,
});

export const profileUpdateSchema = z.object({ name: nameSchema.optional(), language: languageSchema.optional() });
export const pushTokenInputSchema = z.object({ provider: pushProviderSchema, token: createTextSchema(2048).min(1) });

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export const profileSchema = userSchema.extend({ pushProviders: z.array(pushProviderSchema) });
export const resetCodeSchema = z.object({ code: z.string(), expiresAt: instantSchema });

export type RegistrationInput = z.infer<typeof registrationInputSchema>;
export type LoginInput = z.infer<typeof loginInputSchema>;
export type PasswordResetInput = z.infer<typeof passwordResetInputSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type PushProvider = z.infer<typeof pushProviderSchema>;
export type PushToken = z.infer<typeof pushTokenInputSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ResetCode = z.infer<typeof resetCodeSchema>;
