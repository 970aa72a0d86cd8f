import { range } from "es-toolkit";

import { EXPORT_FORMAT } from "#domain/exportFormat";
import { ImportFileError } from "#domain/importErrors";
import { iterateCooperatively } from "#services/transfer/iterateCooperatively";

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const READ_LENGTH = 256 * 1024;

// How an unedited export starts, and where its registrations end. Neither can
// occur inside a JSON string, which has no raw line break.
const EXPORT_START = new RegExp(`^\\{"format":"${EXPORT_FORMAT}".*,\\n"`);
const REGISTRATIONS_END = '],\n"tasks":[';

/** Yields the file's text in parts. Throws unless it is valid UTF-8. */
async function* decodeFile(fileSystem, uri, sizeBytes) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const offsets = range(0, sizeBytes, READ_LENGTH);
  for await (const offset of iterateCooperatively(offsets)) {
    const length = READ_LENGTH;
    const bytes = await fileSystem.readBytes(uri, { offset, length });
    try {
      yield decoder.decode(bytes, { stream: offset + length < sizeBytes });
    } catch {
      throw new ImportFileError("not-utf8");
    }
  }
}

async function isUneditedExport(fileSystem, uri) {
  const bytes = await fileSystem.readBytes(uri, { offset: 0, length: 1024 });
  return EXPORT_START.test(new TextDecoder().decode(bytes));
}

/**
 * Resolves with the text of the file at `uri`. Attachments can make a Tidenote
 * export any size, so it has no limit, and is read only up to the end of its
 * registrations.
 */
export async function readImportText(fileSystem, uri) {
  const sizeBytes = await fileSystem.getSize(uri);
  if (sizeBytes === 0) {
    throw new ImportFileError("empty");
  }
  const isExport = await isUneditedExport(fileSystem, uri);
  if (sizeBytes > MAX_IMPORT_BYTES && !isExport) {
    throw new ImportFileError("too-large");
  }

  const parts = [];
  for await (const part of decodeFile(fileSystem, uri, sizeBytes)) {
    parts.push(part);
    if (isExport && parts.slice(-2).join("").includes(REGISTRATIONS_END)) {
      return `${parts.join("").split(REGISTRATIONS_END, 1)[0]}]}`;
    }
  }
  return parts.join("");
}
