import { range } from "es-toolkit";

import { EXPORT_FORMAT } from "#domain/exportFormat";
import { ImportFileError } from "#domain/importErrors";
import { iterateCooperatively } from "#services/transfer/iterateCooperatively";

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const READ_LENGTH = 256 * 1024;
const HEADER_LENGTH = 1024;

// An unedited export has one record a line. None of these can match inside a
// JSON string, which has no raw line break or quotation mark.
const EXPORT_START = new RegExp(`^\\{"format":"${EXPORT_FORMAT}".*,\\n"`);
const REGISTRATIONS_END = '],\n"tasks":[';
// A draft can have an `occurredAt` too, inside its `value`.
const REGISTRATION_LINE = /\n\{(?![^\n]*"value":)[^\n]*"occurredAt":/;

/** Yields the text of up to MAX_IMPORT_BYTES, in parts. Throws unless it is UTF-8. */
async function* decodeFile(fileSystem, uri, sizeBytes) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const offsets = range(0, Math.min(sizeBytes, MAX_IMPORT_BYTES), READ_LENGTH);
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

async function readExcerpt(fileSystem, uri, byteRange) {
  return new TextDecoder().decode(await fileSystem.readBytes(uri, byteRange));
}

async function isUneditedExport(fileSystem, uri) {
  const byteRange = { offset: 0, length: HEADER_LENGTH };
  return EXPORT_START.test(await readExcerpt(fileSystem, uri, byteRange));
}

async function hasRegistrationsPastLimit(fileSystem, uri) {
  const byteRange = { offset: MAX_IMPORT_BYTES, length: READ_LENGTH };
  return REGISTRATION_LINE.test(await readExcerpt(fileSystem, uri, byteRange));
}

/**
 * Resolves with the text of the file at `uri`. Attachments can make a Tidenote
 * export any size, so it is read only up to the end of its registrations, and
 * MAX_IMPORT_BYTES applies to that part.
 */
export async function readImportText(fileSystem, uri) {
  const sizeBytes = await fileSystem.getSize(uri);
  if (sizeBytes === 0) {
    throw new ImportFileError("empty");
  }
  const isOverLimit = sizeBytes > MAX_IMPORT_BYTES;
  const isExport = await isUneditedExport(fileSystem, uri);
  if (isOverLimit && !isExport) {
    throw new ImportFileError("too-large");
  }
  if (isOverLimit && (await hasRegistrationsPastLimit(fileSystem, uri))) {
    throw new ImportFileError("journal-too-large");
  }

  const parts = [];
  for await (const part of decodeFile(fileSystem, uri, sizeBytes)) {
    parts.push(part);
    if (isExport && parts.slice(-2).join("").includes(REGISTRATIONS_END)) {
      return `${parts.join("").split(REGISTRATIONS_END, 1)[0]}]}`;
    }
  }
  if (isOverLimit) {
    throw new ImportFileError("too-large");
  }
  return parts.join("");
}
