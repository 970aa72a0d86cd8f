// fflate reads a zip whole or from its start, and photos can make that hundreds
// of megabytes. So this module finds the member in the central directory, and
// fflate reads from there.
import { noop, range } from "es-toolkit";
import { Unzip, UnzipInflate } from "fflate";

import { ImportFileError } from "#domain/transfer/importErrors";
import { MAX_UNZIPPED_BYTES } from "#domain/transfer/importLimits";
import { iterateCooperatively } from "#services/transfer/iterateCooperatively";

// The fixed length of each structure, and the byte offsets of its fields.
const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  directorySize: 12,
  directoryOffset: 16,
};
const DIRECTORY_ENTRY = {
  length: 46,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const MAX_COMMENT_LENGTH = 0xffff;
// Deflate expands its input at most 1,032 times.
const INFLATE_LENGTH = 32 * 1024;

const createView = (bytes) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

async function readDirectory({ readBytes, sizeBytes }) {
  const length = Math.min(sizeBytes, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = createView(
    await readBytes({ offset: sizeBytes - length, length }),
  );
  for (let index = length - END_RECORD.length; index >= 0; index -= 1) {
    if (tail.getUint32(index, true) === END_RECORD.signature) {
      const offset = tail.getUint32(index + END_RECORD.directoryOffset, true);
      const size = tail.getUint32(index + END_RECORD.directorySize, true);
      if (size <= MAX_UNZIPPED_BYTES && offset + size <= sizeBytes) {
        return readBytes({ offset, length: size });
      }
    }
  }
  throw new ImportFileError("damaged-backup");
}

function findHeaderOffset(directory, memberName) {
  const view = createView(directory);
  const decoder = new TextDecoder();
  let index = 0;
  while (index + DIRECTORY_ENTRY.length <= directory.length) {
    const readLength = (field) =>
      view.getUint16(index + DIRECTORY_ENTRY[field], true);
    const nameStart = index + DIRECTORY_ENTRY.length;
    const nameEnd = nameStart + readLength("nameLength");
    if (decoder.decode(directory.subarray(nameStart, nameEnd)) === memberName) {
      return view.getUint32(index + DIRECTORY_ENTRY.headerOffset, true);
    }
    index = nameEnd + readLength("extraLength") + readLength("commentLength");
  }
  throw new ImportFileError("not-backup");
}

/** Collects in `parts` the unzipped bytes of the first member that it receives. */
function createMemberExtractor() {
  const parts = [];
  let byteCount = 0;
  let isComplete = false;
  const unzip = new Unzip((member) => {
    unzip.onfile = noop;
    member.ondata = (error, bytes, isFinal) => {
      if (error) {
        throw error;
      }
      parts.push(bytes);
      byteCount += bytes.length;
      isComplete = isFinal;
    };
    member.start();
  });
  unzip.register(UnzipInflate);

  function writeBytes(bytes) {
    try {
      unzip.push(bytes);
    } catch {
      throw new ImportFileError("damaged-backup");
    }
    if (byteCount > MAX_UNZIPPED_BYTES) {
      throw new ImportFileError("backup-too-large");
    }
  }

  return { parts, writeBytes, isComplete: () => isComplete };
}

/** Resolves with the bytes, in parts, of one member of `file`, a `{ readBytes, sizeBytes }`. */
export async function readZipMember(file, memberName) {
  const startOffset = findHeaderOffset(await readDirectory(file), memberName);
  const endOffset = Math.min(
    file.sizeBytes,
    startOffset + MAX_UNZIPPED_BYTES + INFLATE_LENGTH,
  );
  const extractor = createMemberExtractor();

  for await (const offset of iterateCooperatively(
    range(startOffset, endOffset, INFLATE_LENGTH),
  )) {
    extractor.writeBytes(
      await file.readBytes({ offset, length: INFLATE_LENGTH }),
    );
    if (extractor.isComplete()) {
      return extractor.parts;
    }
  }
  throw new ImportFileError("damaged-backup");
}
