import { z } from "zod";

import { createTextSchema } from "#domain/common/text";

const MIN_PASSWORD_LENGTH = 10;
export const MAX_DISPLAY_NAME_LENGTH = 80;
// Excludes spaces, control and format characters, marks, and blank fillers.
const VISIBLE_CHARACTER_PATTERN =
  /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

// A schema's error message is the key of its translation.

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email("errors:email"));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, "errors:passwordTooShort");

const existingPasswordSchema = z.string().min(1, "errors:passwordRequired");

function createCodeSchema(errorKey) {
  return z
    .string()
    .transform((text) => text.replace(/[\s\p{Cf}-]/gu, ""))
    .pipe(z.string().regex(/^\d{6}$/, errorKey));
}

const displayNameSchema = createTextSchema(
  MAX_DISPLAY_NAME_LENGTH,
  "errors:nameTooLong",
).regex(VISIBLE_CHARACTER_PATTERN, "errors:nameRequired");

export const emailFormSchema = z.object({ email: emailSchema });

export const signInFormSchema = emailFormSchema.extend({
  password: existingPasswordSchema,
});

export const createAccountFormSchema = emailFormSchema.extend({
  password: newPasswordSchema,
});

export const codeFormSchema = z.object({
  code: createCodeSchema("errors:signInCode"),
});

export const secondFactorFormSchema = z.object({
  authenticatorCode: createCodeSchema("account:secondFactor.codeFormat"),
});

export const resetPasswordFormSchema = codeFormSchema.extend({
  password: newPasswordSchema,
});

export const newPasswordFormSchema = z.object({
  newPassword: newPasswordSchema,
});

/** The form schema of each reauthentication method. */
export const IDENTITY_PROOF_SCHEMAS = {
  password: z.object({ currentPassword: existingPasswordSchema }),
  code: codeFormSchema,
};

export const clientFormSchema = z.object({ displayName: displayNameSchema });

export const therapistFormSchema = clientFormSchema.extend({
  institutionCode: z.string().trim().min(1, "errors:institutionCodeRequired"),
});
