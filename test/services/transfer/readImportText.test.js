import { Buffer } from "node:buffer";

import { sumBy } from "es-toolkit";

import { MAX_IMPORT_BYTES } from "#domain/transfer/importLimits";
import { READ_LENGTH, readImportText } from "#services/transfer/readImportText";

import { createMemoryFileSystem } from "../../../dev/standIns/memoryFileSystem.js";
import { writePickedFile } from "../../support/chat/attachments.js";
import { buildRegistration } from "../../support/journal/registrations.js";

async function readFile(bytes, fileSystem = createMemoryFileSystem()) {
  const { uri } = writePickedFile(fileSystem, bytes);
  return (await readImportText(fileSystem, uri)).text;
}

test("decodes a character that spans two reads", async () => {
  const text = `${"a".repeat(READ_LENGTH - 1)}😊`;

  expect(await readFile(Buffer.from(text))).toBe(text);
});

test.each([
  ["Windows-1252", Buffer.from("café, again", "latin1")],
  ["UTF-16", Buffer.from("\ufeffmood", "utf16le")],
  ["truncated UTF-8", Buffer.from("café").subarray(0, -1)],
])("rejects %s", async (name, bytes) => {
  await expect(readFile(bytes)).rejects.toMatchObject({ reason: "not-utf8" });
});

test("reads a file of exactly 20 MB", async () => {
  const text = await readFile(Buffer.alloc(MAX_IMPORT_BYTES, "a"));

  expect(text.length).toBe(MAX_IMPORT_BYTES);
});

test("rejects a file over 20 MB after one short read", async () => {
  const fileSystem = createMemoryFileSystem();
  const readSpy = jest.spyOn(fileSystem, "readBytes");

  await expect(
    readFile(Buffer.alloc(MAX_IMPORT_BYTES + 1, "a"), fileSystem),
  ).rejects.toMatchObject({ reason: "too-large" });

  expect(readSpy.mock.calls).toEqual([
    [expect.any(String), { offset: 0, length: 1024 }],
  ]);
});

describe("a JSON file over 20 MB", () => {
  const HEADER = { format: "tidenote-export", version: 1 };
  const registrations = [buildRegistration({ text: 'Café 😊 ],\n"tasks":[' })];
  const LARGE_ARRAY = Array(22).fill({ data: "A".repeat(1024 * 1024) });

  const toBytes = (document) => Buffer.from(JSON.stringify(document, null, 1));

  test.each([
    ["first", { ...HEADER, registrations, goals: [], chunks: LARGE_ARRAY }],
    ["last", { chunks: LARGE_ARRAY, tasks: [], registrations, ...HEADER }],
  ])("gives the imported keys when they come %s", async (_, document) => {
    const text = await readFile(toBytes(document));

    expect(JSON.parse(text)).toEqual({ ...HEADER, registrations });
  });

  test("is read no further than the imported keys", async () => {
    const fileSystem = createMemoryFileSystem();
    const readSpy = jest.spyOn(fileSystem, "readBytes");

    await readFile(
      toBytes({ ...HEADER, registrations, chunks: LARGE_ARRAY }),
      fileSystem,
    );

    const byteCount = sumBy(readSpy.mock.calls, ([, { length }]) => length);
    expect(byteCount).toBeLessThan(2 * READ_LENGTH);
  });

  test.each([
    ["journal-too-large", { ...HEADER, registrations: LARGE_ARRAY }],
    ["too-large", { locations: LARGE_ARRAY }],
  ])("is rejected with reason %s", async (reason, document) => {
    await expect(readFile(toBytes(document))).rejects.toMatchObject({ reason });
  });

  test.each([
    [
      "a syntax error",
      () => Buffer.from('{"format" 1'.padEnd(MAX_IMPORT_BYTES + 1)),
    ],
    ["no end", () => toBytes({ chunks: LARGE_ARRAY }).subarray(0, -100)],
  ])("is rejected if it has %s", async (_, buildBytes) => {
    await expect(readFile(buildBytes())).rejects.toMatchObject({
      reason: "invalid-json",
    });
  });
});
