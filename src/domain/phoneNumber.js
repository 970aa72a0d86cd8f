import { z } from "zod";

const MAX_PHONE_NUMBER_LENGTH = 32;
const MIN_DIGIT_COUNT = 3;

// Contact apps wrap a copied number in invisible direction marks, and web
// pages use typographic dashes and spaces.
function normalizePhoneNumber(text) {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\u2010-\u2015]/g, "-")
    .replace(/\s+/g, " ")
    .trim();
}

function isPhoneNumber(text) {
  return (
    text.length <= MAX_PHONE_NUMBER_LENGTH &&
    /^\(?\+?[\d ()./-]+$/.test(text) &&
    text.replace(/\D/g, "").length >= MIN_DIGIT_COUNT
  );
}

/** Parses a typed or pasted number, and empty input as null. */
export const optionalPhoneNumberSchema = z
  .string()
  .transform((text) => normalizePhoneNumber(text) || null)
  .refine((text) => text === null || isPhoneNumber(text), {
    error: "errors:phoneNumber",
  });

export function createTelUrl(phoneNumber) {
  // In "+31 (0)20 ...", the trunk prefix is not dialled after a country code.
  const dialledNumber = phoneNumber.replace(/^(\+\d+)\s*\(0\)/, "$1");
  return `tel:${dialledNumber.replace(/[^\d+]/g, "")}`;
}

export const phoneNumberFormSchema = z.object({
  phoneNumber: optionalPhoneNumberSchema,
});
