import { Buffer } from "node:buffer";

import { attemptAsync, sumBy } from "es-toolkit";

import {
  MAX_IMPORT_BYTES,
  READ_LENGTH,
  readImportText,
} from "#services/transfer/readImportText";

import { createMemoryFileSystem } from "../../../dev/standIns/memoryFileSystem.js";
import { writePickedFile } from "../../support/attachments.js";
import { buildRegistration } from "../../support/registrations.js";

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

describe("a Tidenote export over 20 MB", () => {
  const START = '{"format":"tidenote-export","version":1,\n"registrations":[';
  const REGISTRATION_LINE = `\n${JSON.stringify(buildRegistration())}`;

  async function readRejectedExport(text) {
    const fileSystem = createMemoryFileSystem();
    const readSpy = jest.spyOn(fileSystem, "readBytes");
    const [error] = await attemptAsync(() =>
      readFile(Buffer.from(text), fileSystem),
    );
    const readByteCount = sumBy(readSpy.mock.calls, ([, { length }]) => length);
    return { reason: error?.reason, readByteCount };
  }

  test("is rejected after two short reads if its registrations are", async () => {
    const lineCount = (MAX_IMPORT_BYTES * 1.01) / REGISTRATION_LINE.length;

    const { reason, readByteCount } = await readRejectedExport(
      START + `${REGISTRATION_LINE},`.repeat(lineCount),
    );

    expect(reason).toBe("journal-too-large");
    expect(readByteCount).toBeLessThan(2 * READ_LENGTH);
  });

  test("is read no further than the limit if its registrations never end", async () => {
    const { reason, readByteCount } = await readRejectedExport(
      START.padEnd(2 * MAX_IMPORT_BYTES),
    );

    expect(reason).toBe("too-large");
    expect(readByteCount).toBeLessThan(MAX_IMPORT_BYTES + 2 * READ_LENGTH);
  });

  test("is read if only a draft lies past the limit", async () => {
    const journal = START + REGISTRATION_LINE;
    const draft = JSON.stringify({ id: "draft", value: buildRegistration() });
    const padding = " ".repeat(MAX_IMPORT_BYTES);

    const text = await readFile(
      Buffer.from(
        `${journal}],\n"tasks":[${padding}],\n"drafts":[\n${draft}]}`,
      ),
    );

    expect(text).toBe(`${journal}]}`);
  });
});
