import { z } from "zod";

import { createTextSchema } from "#domain/text";

const MIN_PASSWORD_LENGTH = 10;
const MAX_DISPLAY_NAME_LENGTH = 80;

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

const signInCodeSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ""))
  .pipe(z.string().regex(/^\d{6}$/, "errors:signInCode"));

const displayNameSchema = createTextSchema(
  MAX_DISPLAY_NAME_LENGTH,
  "errors:nameTooLong",
).min(1, "errors:nameRequired");

export const emailFormSchema = z.object({ email: emailSchema });

export const signInFormSchema = emailFormSchema.extend({
  password: existingPasswordSchema,
});

export const createAccountFormSchema = emailFormSchema.extend({
  password: newPasswordSchema,
});

export const codeFormSchema = z.object({ code: signInCodeSchema });

export const resetPasswordFormSchema = codeFormSchema.extend({
  password: newPasswordSchema,
});

/** The form of each method by which a signed-in user confirms who they are. */
export const IDENTITY_PROOF_SCHEMAS = {
  password: z.object({ currentPassword: existingPasswordSchema }),
  code: codeFormSchema,
};

export const clientFormSchema = z.object({ displayName: displayNameSchema });

export const therapistFormSchema = clientFormSchema.extend({
  institutionCode: z.string().trim().min(1, "errors:institutionCodeRequired"),
});
