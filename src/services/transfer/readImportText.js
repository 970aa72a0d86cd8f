import { range } from "es-toolkit";

import {
  createExportParser,
  IMPORTED_KEYS,
} from "#domain/transfer/createExportParser";
import { EXPORT_FORMAT } from "#domain/transfer/exportFormat";
import { ImportFileError } from "#domain/transfer/importErrors";
import { MAX_IMPORT_BYTES } from "#domain/transfer/importLimits";
import { startsAsJson } from "#domain/transfer/jsonImport";
import { iterateCooperatively } from "#services/transfer/iterateCooperatively";
import { readBackupText } from "#services/transfer/readBackupText";

export const READ_LENGTH = 256 * 1024;
const HEADER_LENGTH = 1024;
const ZIP_SIGNATURE = "PK\x03\x04";

/** Yields the text of each READ_LENGTH bytes. Throws unless it is UTF-8. */
async function* decodeFile({ readBytes, sizeBytes }) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const offsets = range(0, sizeBytes, READ_LENGTH);
  for await (const offset of iterateCooperatively(offsets)) {
    const length = READ_LENGTH;
    const bytes = await readBytes({ offset, length });
    try {
      yield decoder.decode(bytes, { stream: offset + length < sizeBytes });
    } catch {
      throw new ImportFileError("not-utf8");
    }
  }
}

async function joinTextParts(textParts) {
  const parts = [];
  for await (const part of textParts) {
    parts.push(part);
  }
  return parts.join("");
}

/**
 * Resolves with the JSON of an export's imported keys. MAX_IMPORT_BYTES bounds
 * those, and what precedes `format` other than attachment `chunks`.
 */
async function extractImportedKeys(textParts) {
  const parser = createExportParser();
  let importedBytes = 0;
  let unidentifiedBytes = 0;
  for await (const part of textParts) {
    parser.writeText(part);
    if (parser.isComplete()) {
      return JSON.stringify(parser.document);
    }
    const key = parser.getTopLevelKey();
    if (IMPORTED_KEYS.includes(key)) {
      importedBytes += READ_LENGTH;
    } else if (key !== "chunks" && parser.document.format !== EXPORT_FORMAT) {
      unidentifiedBytes += READ_LENGTH;
    }
    if (importedBytes > MAX_IMPORT_BYTES) {
      throw new ImportFileError("journal-too-large");
    }
    if (unidentifiedBytes > MAX_IMPORT_BYTES) {
      throw new ImportFileError("too-large");
    }
  }
  throw new ImportFileError("invalid-json");
}

/**
 * Resolves with `{ text, isBackup }` for the file at `uri`. Attachments can make
 * a Tidenote export any size, so one over MAX_IMPORT_BYTES is reduced to its
 * imported keys.
 */
export async function readImportText(fileSystem, uri) {
  const sizeBytes = await fileSystem.getSize(uri);
  if (sizeBytes === 0) {
    throw new ImportFileError("empty");
  }
  const readBytes = (byteRange) => fileSystem.readBytes(uri, byteRange);
  const file = { readBytes, sizeBytes };
  const header = new TextDecoder().decode(
    await readBytes({ offset: 0, length: HEADER_LENGTH }),
  );

  if (header.startsWith(ZIP_SIGNATURE)) {
    return { text: await readBackupText(file), isBackup: true };
  }
  if (sizeBytes <= MAX_IMPORT_BYTES) {
    return { text: await joinTextParts(decodeFile(file)), isBackup: false };
  }
  if (!startsAsJson(header)) {
    throw new ImportFileError("too-large");
  }
  return { text: await extractImportedKeys(decodeFile(file)), isBackup: false };
}
