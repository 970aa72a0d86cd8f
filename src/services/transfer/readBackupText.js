import { toByteArray } from "base64-js";

import { ImportFileError } from "#domain/transfer/importErrors";
import { iterateCooperatively } from "#services/transfer/iterateCooperatively";
import { readZipMember } from "#services/transfer/readZipMember";

const MEMBER_NAME = "backup.daylio";
const BASE64_GROUP_LENGTH = 4;

/** Returns a function that takes the next bytes of wrapped base64, and returns their UTF-8 text. */
function createBase64Decoder() {
  const asciiDecoder = new TextDecoder();
  const textDecoder = new TextDecoder("utf-8", { fatal: true });
  let remainder = "";

  return function decodePart(bytes) {
    const base64 = remainder + asciiDecoder.decode(bytes).replace(/\s+/g, "");
    const endIndex = base64.length - (base64.length % BASE64_GROUP_LENGTH);
    remainder = base64.slice(endIndex);
    try {
      return textDecoder.decode(toByteArray(base64.slice(0, endIndex)), {
        stream: true,
      });
    } catch {
      throw new ImportFileError("damaged-backup");
    }
  };
}

/** Resolves with the JSON in the Daylio backup `file`. Its photos are never read. */
export async function readBackupText(file) {
  const decodePart = createBase64Decoder();
  const textParts = [];
  for await (const bytes of iterateCooperatively(
    await readZipMember(file, MEMBER_NAME),
  )) {
    textParts.push(decodePart(bytes));
  }
  return textParts.join("");
}
