import { parsePhoneNumberFromString } from "libphonenumber-js/min/es6";
import { z } from "zod";

export const MAX_PHONE_NUMBER_LENGTH = 32;
/** The profile fields that hold a number to call in a crisis. */
export const OWN_NUMBER_NAMES = ["gpPhone", "customCrisisPhone"];

// libphonenumber-js knows no short codes, and no numbers without an area code.
const SHORT_NUMBER_PATTERN = /^(\d[ .-]*){3,7}$/;
// It ignores every slash, but only one that ends an area code is punctuation.
const AREA_CODE_SLASH_PATTERN = /^[(+0]([ ().-]*\d){1,7}[ )]*\/[^/]*$/;

// Contact apps wrap a copied number in invisible direction marks, and web
// pages use typographic dashes and spaces.
function normalizePhoneNumber(text) {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\u2010-\u2015]/g, "-")
    .replace(/\s+/g, " ")
    .trim();
}

export function getDigits(phoneNumber) {
  return phoneNumber.replace(/\D/g, "");
}

function parseFullNumber(text, defaultCountry) {
  if (text.includes("/") && !AREA_CODE_SLASH_PATTERN.test(text)) {
    return null;
  }
  const parsedNumber = parsePhoneNumberFromString(text.replace(/^\(\+/, "+("), {
    defaultCountry,
    extract: false,
  });
  // `isValid` would refuse an area code that is newer than the metadata.
  return parsedNumber?.isPossible() ? parsedNumber : null;
}

function hasCallingCode(text, { countryCallingCode, nationalNumber }) {
  const [prefixDigits] = getDigits(text).split(nationalNumber);
  return prefixDigits.includes(countryCallingCode);
}

/**
 * Returns the URL that dials `phoneNumber` as it is written in the country
 * `countryCode`, or null if it is not one number. It adds a calling code only if
 * the caller `isAbroad`.
 */
export function createTelUrl(
  phoneNumber,
  countryCode,
  { isAbroad = false } = {},
) {
  const text = normalizePhoneNumber(phoneNumber);
  if (SHORT_NUMBER_PATTERN.test(text)) {
    return `tel:${getDigits(text)}`;
  }
  const parsedNumber = parseFullNumber(text, countryCode);
  if (!parsedNumber) {
    return null;
  }
  // A national number stays national: a freephone one can fail with a country code.
  const nationalDigits = getDigits(
    parsedNumber.formatNational({ formatExtension: (number) => number }),
  );
  const isNational =
    !text.includes("+") && getDigits(text).startsWith(nationalDigits);
  // The parser also accepts a local or a foreign number as one without its trunk prefix.
  if (!isNational && !hasCallingCode(text, parsedNumber)) {
    return null;
  }
  const url = `tel:${isNational && !isAbroad ? nationalDigits : parsedNumber.number}`;
  // The dialer pauses at a comma, then sends the extension as tones.
  return parsedNumber.ext ? `${url},${parsedNumber.ext}` : url;
}

/** Parses a typed or pasted number, and empty input as null. */
export function createPhoneNumberSchema(countryCode) {
  const isPhoneNumber = (text) =>
    text.length <= MAX_PHONE_NUMBER_LENGTH &&
    createTelUrl(text, countryCode) !== null;

  return z
    .string()
    .transform((text) => normalizePhoneNumber(text) || null)
    .refine((text) => text === null || isPhoneNumber(text), {
      error: "errors:phoneNumber",
    });
}

export function createPhoneNumberFormSchema(countryCode) {
  return z.object({ phoneNumber: createPhoneNumberSchema(countryCode) });
}
