import { Buffer } from "node:buffer";

import { noop } from "es-toolkit";

import { pickImportFile } from "#services/transfer/importRegistrations";

import { createMemoryFileSystem } from "../../../dev/standIns/memoryFileSystem.js";
import {
  selectInDocumentPicker,
  writePickedFile,
} from "../chat/attachments.js";

/** Resolves with the result of `pickImportFile` for `content`, a string or bytes. */
export function pickFile(content, fileSystem = createMemoryFileSystem()) {
  selectInDocumentPicker(writePickedFile(fileSystem, Buffer.from(content)));
  return pickImportFile(fileSystem, {
    now: new Date().toISOString(),
    onProgress: noop,
  });
}

/** Picks `content`, a string or bytes, on the Import screen. */
export async function chooseFile(app, content) {
  const { fileSystem } = app.adapters;
  selectInDocumentPicker(
    writePickedFile(fileSystem, Buffer.from(content), "daylio.csv"),
  );
  await app.press("Choose a file");
}
