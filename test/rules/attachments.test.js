import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

import { buildAttachment, buildChunk } from "./support/documents.js";
import { client, setUpRulesEnvironment } from "./support/environment.js";
import {
  DEVICE_TIMESTAMPS,
  sampleIntegers,
  sampleStrings,
  testFields,
  testFieldValues,
} from "./support/fieldTests.js";
import { deleteDocument, setDocument } from "./support/operations.js";

const COLLECTION_PATH = "connections/active/attachments";
const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
const CHUNK_BYTES = 512 * 1024;
const CHUNK_BASE64_LENGTH = Math.ceil(CHUNK_BYTES / 3) * 4;

setUpRulesEnvironment();

const write = (path, data) =>
  setDocument(client, `${COLLECTION_PATH}/${path}`, data);
const writeAttachment = (overrides) => write("new", buildAttachment(overrides));

describe("an image attachment", () => {
  testFields({
    document: buildAttachment(),
    write: (attachment) => write("new", attachment),
    fields: {
      id: { invalid: ["other"] },
      ownerId: { invalid: ["therapist"] },
      kind: { invalid: ["file", "video"] },
      mime: {
        valid: ["image/png", "image/gif", "image/webp"],
        invalid: ["image/svg+xml", "application/pdf"],
      },
      thumbnail: sampleStrings(0, 36_000),
      fileName: sampleStrings(1, 255),
      storagePath: { invalid: ["connections/ended/attachments/new"] },
      chunkCount: { invalid: [1, 3, "2"] },
      hasMessage: { invalid: [true] },
      createdAt: DEVICE_TIMESTAMPS,
    },
  });
});

describe("a file attachment", () => {
  testFieldValues(({ mime }) => writeAttachment({ kind: "file", mime }), {
    mime: {
      valid: ["application/pdf"],
      invalid: ["application/zip", "text/html"],
    },
  });
});

describe("an attachment's size", () => {
  const writeSize = ({ sizeBytes }) =>
    writeAttachment({
      sizeBytes,
      chunkCount: Math.ceil(sizeBytes / CHUNK_BYTES),
    });

  testFieldValues(writeSize, {
    sizeBytes: sampleIntegers(1, MAX_ATTACHMENT_BYTES),
  });

  test.each([
    [CHUNK_BYTES, 1],
    [CHUNK_BYTES + 1, 2],
  ])("accepts %i bytes with chunkCount %i", async (sizeBytes, chunkCount) => {
    await assertSucceeds(writeAttachment({ sizeBytes, chunkCount }));
  });
});

describe("a chunk", () => {
  testFields({
    document: buildChunk(),
    write: (chunk) => write("sent/chunks/0", chunk),
    fields: { data: sampleStrings(1, CHUNK_BASE64_LENGTH) },
  });

  test.each(["2", "-1", "00", "first"])(
    "denies the index %s of 2 chunks",
    async (chunkIndex) => {
      await assertFails(write(`sent/chunks/${chunkIndex}`, buildChunk()));
    },
  );

  test("denies a chunk without an attachment", async () => {
    await assertFails(write("absent/chunks/0", buildChunk()));
  });
});

test.each(["absent", "sent/chunks/0"])(
  "accepts a repeated removal of %s",
  async (path) => {
    await assertSucceeds(deleteDocument(client, `${COLLECTION_PATH}/${path}`));
  },
);
