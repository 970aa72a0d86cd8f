import { range, sumBy } from "es-toolkit";
import { zipSync } from "fflate";

import { getRegistrationTime } from "#domain/journal/registration";

import { createMemoryFileSystem } from "../../../dev/standIns/memoryFileSystem.js";
import { buildDaylioBackup, zipBackup } from "../../support/transfer/daylio.js";
import { pickFile } from "../../support/transfer/pickFile.js";

test.each([0, 6])("reads a backup at compression level %i", async (level) => {
  const entry = {
    mood: 6,
    tags: [0, 1],
    note_title: "Café",
    note: "<b>One</b><br>Two",
  };

  const { candidates } = await pickFile(buildDaylioBackup([entry], { level }));

  expect(candidates).toMatchObject([
    {
      occurredAt: "2024-05-30T18:05:00.000Z",
      utcOffsetMinutes: 120,
      mood: 4,
      feelings: ["drained"],
      activityNames: ["friends", "choir"],
      text: "Café\n\nOne\nTwo",
    },
  ]);
});

test("keeps the local time if the offset is unknown", async () => {
  const { candidates } = await pickFile(
    buildDaylioBackup([{ timeZoneOffset: -1 }]),
  );

  expect(getRegistrationTime(candidates[0])).toBe("20:05");
});

test("decodes characters that span two reads", async () => {
  const notes = range(30).map((index) => `${index}${"😊".repeat(1000)}`);
  const backup = buildDaylioBackup(
    notes.map((note) => ({ note })),
    { level: 0 },
  );

  const { candidates } = await pickFile(backup);

  expect(candidates.map(({ text }) => text)).toEqual(notes);
});

test("does not read the photos", async () => {
  const fileSystem = createMemoryFileSystem();
  const readSpy = jest.spyOn(fileSystem, "readBytes");
  const assets = { "assets/photos/1": new Uint8Array(2_000_000) };

  await pickFile(buildDaylioBackup([{}], { level: 0, assets }), fileSystem);

  expect(sumBy(readSpy.mock.calls, ([, { length }]) => length)).toBeLessThan(
    200_000,
  );
});

test("lists invalid entries, and reads the others", async () => {
  const entries = [{}, { month: 12 }, { mood: 99 }, { hour: "8" }];

  const { candidates, rowErrors } = await pickFile(buildDaylioBackup(entries));

  expect(candidates).toHaveLength(1);
  expect(rowErrors).toEqual([
    { rowNumber: 2, reason: "field", value: "day" },
    { rowNumber: 3, reason: "mood", value: "" },
    { rowNumber: 4, reason: "field", value: "hour" },
  ]);
});

test.each([
  ["no entries", "empty", buildDaylioBackup([])],
  ["no end", "damaged-backup", buildDaylioBackup([{}]).subarray(0, -30)],
  ["invalid JSON", "damaged-backup", zipBackup('{"pin":"1234"')],
  [
    "another member",
    "not-backup",
    zipSync({ "xl/workbook.xml": new Uint8Array(1) }),
  ],
])("rejects a zip with %s as %s", async (_, reason, bytes) => {
  await expect(pickFile(bytes)).rejects.toMatchObject({ reason });
});
