import { range } from "es-toolkit";
import { zipSync } from "fflate";

import {
  MAX_CELL_LENGTH,
  MAX_NAME_COUNT,
  MAX_ROW_COUNT,
  MAX_UNZIPPED_BYTES,
} from "#domain/transfer/importLimits";

import { buildRegistration } from "../../support/journal/registrations.js";
import {
  buildDaylioBackup,
  buildDaylioCsv,
} from "../../support/transfer/daylio.js";
import { pickFile } from "../../support/transfer/pickFile.js";

const HEADER = "full_date,time,mood,activities,note\n";
const MARKS = "\u0301\u0316";

const buildCsv = (note) => `${HEADER}2024-05-30,20:05,good,,${note}`;
const buildExport = (overrides) =>
  JSON.stringify({
    format: "tidenote-export",
    version: 1,
    registrations: [],
    ...overrides,
  });
const buildFeelingsExport = (feelings) =>
  buildExport({ registrations: [buildRegistration({ feelings })] });
const repeatFeeling = (feeling, count) =>
  buildFeelingsExport(["last"]).replace(
    '"last"',
    `${`"${feeling}",`.repeat(count)}"last"`,
  );

test.each([
  ["19 MB of newlines", "too-many-values", () => HEADER + "\n".repeat(19e6)],
  [
    "19 MB of one-letter rows",
    "too-many-values",
    () => HEADER + "a\n".repeat(9.5e6),
  ],
  [
    "one row too many",
    "too-many-rows",
    () => HEADER + "a\n".repeat(MAX_ROW_COUNT + 1),
  ],
  ["5 million feelings", "too-many-values", () => repeatFeeling("a", 5e6)],
  [
    "an object as version",
    "unknown-json",
    () => buildExport({ version: { toString: 1, valueOf: 1 } }),
  ],
  [
    "21 MB of nested lists",
    "unknown-json",
    () => `{"chunks":${"[".repeat(21e6)}`,
  ],
  [
    "too many different activities",
    "too-many-names",
    () =>
      buildDaylioCsv(
        range(0, MAX_NAME_COUNT + 1, 100).map((start) => ({
          activities: range(start, start + 100).join("|"),
        })),
      ),
  ],
  [
    "too many unzipped bytes",
    "backup-too-large",
    () =>
      zipSync(
        { "backup.daylio": new Uint8Array(MAX_UNZIPPED_BYTES + 1) },
        { level: 1 },
      ),
  ],
])("refuses a file with %s as %s", async (_, reason, buildContent) => {
  await expect(pickFile(buildContent())).rejects.toMatchObject({ reason });
});

test.each([
  ["19 MB of ampersands", "long-cell", () => buildCsv("&".repeat(19e6))],
  ["3 MB of nested tags", "long-cell", () => buildCsv("<b>".repeat(1e6))],
  ["400 kB of combining marks", "long-cell", () => buildCsv(MARKS.repeat(1e5))],
  ["30,000 nested tags", "complex-cell", () => buildCsv("<b>".repeat(3e4))],
  ["1,000 combining marks", "complex-cell", () => buildCsv(MARKS.repeat(500))],
  [
    "501 activities",
    "long-list",
    () => buildDaylioCsv([{ activities: "a|".repeat(500) }]),
  ],
  [
    "a backup's nested tags",
    "complex-cell",
    () => buildDaylioBackup([{ note: "<b>".repeat(3e4) }]),
  ],
  [
    "a backup's 501 tags",
    "long-list",
    () => buildDaylioBackup([{ tags: range(501) }]),
  ],
  ["501 feelings", "long-list", () => repeatFeeling("a", 500)],
  [
    "a feeling of combining marks",
    "long-list",
    () => buildFeelingsExport([MARKS.repeat(1e5)]),
  ],
])("refuses a row with %s as %s", async (_, reason, buildContent) => {
  expect(await pickFile(buildContent())).toMatchObject({
    candidates: [],
    rowErrors: [{ reason }],
  });
});

test("imports a note of the maximum length whole", async () => {
  const note = "a".repeat(MAX_CELL_LENGTH);

  const { candidates } = await pickFile(buildCsv(note));

  expect(candidates.map(({ text }) => text).join("")).toBe(note);
});
