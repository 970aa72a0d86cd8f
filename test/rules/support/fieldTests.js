import { inspect } from "node:util";

import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { omit } from "es-toolkit";

import { FUTURE_DATE, INSTANT, PAST_DATE } from "./documents.js";

// Samples are the values of one field to try: { valid, invalid }.

export const sampleStrings = (minLength, maxLength) => ({
  valid: ["x".repeat(minLength), "x".repeat(maxLength)],
  invalid: ["x".repeat(maxLength + 1), ["x"], ...(minLength > 0 ? [""] : [])],
});

export const sampleIntegers = (min, max) => ({
  valid: [min, max],
  invalid: [min - 1, max + 1, min + 0.5, String(min)],
});

export const sampleLists = (item, minLength, maxLength) => ({
  valid: [Array(minLength).fill(item), Array(maxLength).fill(item)],
  invalid: [
    Array(maxLength + 1).fill(item),
    "x",
    ...(minLength > 0 ? [[]] : []),
  ],
});

export const sampleEnum = (...valid) => ({ valid, invalid: ["other", null] });

export const allowNull = ({ valid, invalid }) => ({
  valid: [...valid, null],
  invalid,
});

export const BOOLEANS = { valid: [true, false], invalid: ["false", null] };
export const INSTANTS = { valid: [INSTANT], invalid: ["today", PAST_DATE] };
export const DEVICE_TIMESTAMPS = { invalid: [PAST_DATE, FUTURE_DATE] };

function formatValue(value) {
  if (Array.isArray(value)) {
    return `a list of ${value.length}`;
  }
  return value?.length > 30 ? `${value.length} characters` : inspect(value);
}

/**
 * Declares the tests of one document shape. `write` must accept `document` and
 * each valid sample in `fields`, and deny each invalid sample, each absent key
 * and an unknown key.
 */
export function testFields({ document, write, fields }) {
  test("accepts a valid document", async () => {
    await assertSucceeds(write(document));
  });

  test("denies an unknown key", async () => {
    await assertFails(write({ ...document, unknown: true }));
  });

  test("denies a document that lacks any one key", async () => {
    for (const key of Object.keys(document)) {
      await assertFails(write(omit(document, [key])));
    }
  });

  testFieldValues((changes) => write({ ...document, ...changes }), fields);
}

/** Declares one test for each sample in `fields`, passed as `{ [field]: value }`. */
export function testFieldValues(write, fields) {
  for (const [field, { valid = [], invalid }] of Object.entries(fields)) {
    for (const value of valid) {
      test(`accepts ${field}: ${formatValue(value)}`, async () => {
        await assertSucceeds(write({ [field]: value }));
      });
    }
    for (const value of invalid) {
      test(`denies ${field}: ${formatValue(value)}`, async () => {
        await assertFails(write({ [field]: value }));
      });
    }
  }
}
