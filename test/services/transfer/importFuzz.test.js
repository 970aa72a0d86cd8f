import { Buffer } from "node:buffer";

import { flattenObject } from "es-toolkit";
import set from "es-toolkit/compat/set";
import fc from "fast-check";

import { activityNameSchema } from "#domain/activities/activities";
import { registrationSchema } from "#domain/journal/registration";
import { ImportFileError } from "#domain/transfer/importErrors";
import { createI18n } from "#locales/createI18n";

import { buildRegistration } from "../../support/journal/registrations.js";
import {
  buildBackupJson,
  buildDaylioCsv,
  zipBackup,
} from "../../support/transfer/daylio.js";
import { pickFile } from "../../support/transfer/pickFile.js";

const NOTE = 'Tea, "cake"<br><b>and</b> sun 😊 &amp; rain';
const CSV = buildDaylioCsv([
  { note: NOTE, activities: "a | b" },
  { mood: "Drained", time: "8:05 pm" },
]);
const BACKUP_JSON = buildBackupJson([{ note: NOTE, tags: [0, 1], mood: 6 }]);
const EXPORT_JSON = JSON.stringify({
  format: "tidenote-export",
  version: 1,
  activities: [{ id: "work", name: null, isHidden: true }],
  registrations: [
    buildRegistration({
      id: "a",
      occurredAt: "2024-05-30T18:05:00.000Z",
      utcOffsetMinutes: 120,
      feelings: ["calm"],
      activities: ["work"],
    }),
  ],
});
const i18n = createI18n("en");

/** Overwrites up to three bytes of `content`. */
function corruptBytes(content) {
  const bytes = Buffer.from(content);
  const byteArbitrary = fc.oneof(
    fc.nat(255),
    fc.constantFrom(...Buffer.from('\n",;<&|{[ 0')),
  );
  return fc
    .array(fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), byteArbitrary), {
      minLength: 1,
      maxLength: 3,
    })
    .map((edits) =>
      Object.assign(Buffer.from(bytes), Object.fromEntries(edits)),
    );
}

/** Replaces one value of `jsonText`, at any depth. */
function corruptJson(jsonText) {
  const paths = Object.keys(flattenObject(JSON.parse(jsonText))).flatMap(
    (path) =>
      path
        .split(".")
        .map((_, index, keys) => keys.slice(0, index + 1).join(".")),
  );
  return fc
    .tuple(fc.constantFrom(...new Set(paths)), fc.jsonValue({ maxDepth: 2 }))
    .map(([path, value]) =>
      JSON.stringify(set(JSON.parse(jsonText), path, value)),
    );
}

async function expectValidResult(content) {
  const result = await pickFile(content).catch((error) => error);
  if (result instanceof ImportFileError) {
    expect(i18n.exists(`transfer:fileErrors.${result.reason}`)).toBe(true);
    return;
  }
  expect(result).toHaveProperty("candidates");
  for (const { reason } of result.rowErrors) {
    expect(i18n.exists(`transfer:rowErrors.reasons.${reason}`)).toBe(true);
  }
  for (const candidate of result.candidates) {
    registrationSchema.parse({
      ...candidate,
      clientId: "client",
      mood: candidate.mood ?? 5,
    });
    candidate.activityNames.forEach((name) => activityNameSchema.parse(name));
  }
}

test.each([
  ["bytes of a CSV", corruptBytes(CSV)],
  ["bytes of a deflated backup", corruptBytes(zipBackup(BACKUP_JSON))],
  [
    "bytes of a stored backup",
    corruptBytes(zipBackup(BACKUP_JSON, { level: 0 })),
  ],
  [
    "values of a backup",
    corruptJson(BACKUP_JSON).map((text) => zipBackup(text)),
  ],
  ["bytes of an export", corruptBytes(EXPORT_JSON)],
  ["values of an export", corruptJson(EXPORT_JSON)],
])(
  "corrupt %s give valid registrations or a translated error",
  (_, arbitrary) =>
    fc.assert(fc.asyncProperty(arbitrary, expectValidResult), {
      seed: 1,
      numRuns: 80,
    }),
);
