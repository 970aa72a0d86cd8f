import { z } from "zod";

import { TEMPLATES_BY_LANGUAGE } from "../mail/renderMail.js";

const MAX_EMAIL_LENGTH = 254;
const MAX_TYPED_CODE_LENGTH = 100;
const MIN_PASSWORD_LENGTH = 10;
// The limit of Firebase Authentication.
const MAX_PASSWORD_LENGTH = 4096;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

/** Has no slash, so it cannot address a document in another collection. */
export const documentIdSchema = z.string().regex(/^[a-z\d][\w-]{0,127}$/i);

export const languageSchema = z
  .enum(Object.keys(TEMPLATES_BY_LANGUAGE))
  .nullish()
  .transform((language) => language ?? "en");

/** Accepts any case, spaces, dashes, and a paste's invisible characters. */
export const typedCodeSchema = z
  .string()
  .max(MAX_TYPED_CODE_LENGTH)
  .transform((code) => code.replace(/[\s\p{Dash}\p{Cf}]/gu, "").toUpperCase());

/** Trimmed, non-empty text. `maxLength` is in UTF-16 units, as in the app. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .min(1)
    .refine((text) => text.length <= maxLength);
}
