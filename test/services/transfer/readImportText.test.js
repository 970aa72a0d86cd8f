import { Buffer } from "node:buffer";

import {
  MAX_IMPORT_BYTES,
  READ_LENGTH,
  readImportText,
} from "#services/transfer/readImportText";

import { createMemoryFileSystem } from "../../../dev/standIns/memoryFileSystem.js";
import { writePickedFile } from "../../support/attachments.js";

function readFile(bytes, fileSystem = createMemoryFileSystem()) {
  return readImportText(fileSystem, writePickedFile(fileSystem, bytes).uri);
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
