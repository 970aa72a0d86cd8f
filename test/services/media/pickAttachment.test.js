import { Buffer } from "node:buffer";

import {
  MAX_ATTACHMENT_BYTES,
  MAX_THUMBNAIL_LENGTH,
} from "#domain/chat/attachment";
import { pickAttachment } from "#services/media/pickAttachment";

import { createMemoryFileSystem } from "../../../dev/standIns/memoryFileSystem.js";
import { onImageSaved } from "../../fakes/expoImageManipulator.js";
import {
  buildPdf,
  buildZip,
  LOCATION_METADATA,
  selectInDocumentPicker,
  selectInPhotoPicker,
  writePickedFile,
  writePickedImage,
} from "../../support/chat/attachments.js";

let fileSystem;

beforeEach(() => {
  fileSystem = createMemoryFileSystem();
});

function pickPhoto(image) {
  selectInPhotoPicker(writePickedImage(fileSystem, image));
  return pickAttachment(fileSystem, "photos");
}

test("resolves with null when the user cancels", async () => {
  expect(await pickAttachment(fileSystem, "photos")).toBeNull();
});

test.each([
  ["photos", selectInPhotoPicker],
  ["files", selectInDocumentPicker],
])(
  "drops the location and name of an image from %s",
  async (source, select) => {
    select(writePickedImage(fileSystem));

    const { attachment, uri } = await pickAttachment(fileSystem, source);

    const content = Buffer.from(fileSystem.readFile(uri)).toString("latin1");
    expect(content).not.toContain(LOCATION_METADATA);
    expect(attachment.fileName).toBe("Tidenote.jpg");
  },
);

test.each([
  ["heic", "image/jpeg"],
  ["png", "image/png"],
])("encodes a %s image as %s", async (format, mime) => {
  const { attachment } = await pickPhoto({ format });

  expect(attachment).toMatchObject({ kind: "image", mime });
});

test.each([
  [
    { width: 6000, height: 8000 },
    { width: 1920, height: 2560 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])("saves an image of %j at %j", async (size, expectedSize) => {
  onImageSaved.mockClear();

  await pickPhoto(size);

  expect(onImageSaved.mock.calls[0][0]).toMatchObject(expectedSize);
});

test("deletes the picker's copy", async () => {
  const { uri } = await pickPhoto();

  expect(fileSystem.listUris()).toEqual([uri]);
});

test.each([
  ["empty", () => buildPdf(0)],
  ["unsupported", buildZip],
  ["unsupported", () => Buffer.from("<html>%PDF-1.7")],
  ["too-large", () => buildPdf(MAX_ATTACHMENT_BYTES + 1)],
])(
  "refuses a file that is %s, and keeps no copy",
  async (reason, buildBytes) => {
    selectInDocumentPicker(
      writePickedFile(fileSystem, buildBytes(), "notes.pdf"),
    );

    await expect(pickAttachment(fileSystem, "files")).rejects.toMatchObject({
      reason,
    });
    expect(fileSystem.listUris()).toEqual([]);
  },
);

test("shrinks a thumbnail until it fits its limit", async () => {
  const { attachment } = await pickPhoto({ sizeBytes: 800_000 });

  expect(attachment.thumbnail.length).toBeLessThanOrEqual(MAX_THUMBNAIL_LENGTH);
});

test.each(["\n", "\r\n\r\n", " \t", "\ufeff\n"])(
  "accepts a PDF with %j before its header",
  async (prefix) => {
    const bytes = Buffer.concat([Buffer.from(prefix), buildPdf()]);
    selectInDocumentPicker(writePickedFile(fileSystem, bytes));

    const { attachment } = await pickAttachment(fileSystem, "files");

    expect(attachment).toMatchObject({
      mime: "application/pdf",
      sizeBytes: bytes.length,
    });
  },
);
