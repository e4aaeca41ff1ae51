import { z } from 'zod';
import { emailSchema } from './schemas.js';
import { createDigitsSchema } from './typedDigits.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const codeSchema = createDigitsSchema(
  new RegExp(`^\\d{${CODE_LENGTH}}$`),
  `Enter the ${CODE_LENGTH}-digit code`,
);

function createPasswordSchema(minLength, message) {
  return z
    .string(message)
    .min(minLength, message)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
}

const currentPasswordSchema = createPasswordSchema(1, 'Enter your password');
const newPasswordSchema = createPasswordSchema(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeCredentialsSchema = codeRequestSchema.extend({ code: codeSchema });
export const passwordCredentialsSchema = codeRequestSchema.extend({
  password: currentPasswordSchema,
  // When given, a login of the other role is refused and gets no session.
  role: z.enum(['investor', 'staff']).optional(),
});
/** For sign-up and for a forgotten password. */
export const passwordSetupSchema = codeCredentialsSchema.extend({ password: newPasswordSchema });
export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
