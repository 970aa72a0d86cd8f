import { filetypemime } from "magic-bytes.js";

import { describeAttachment } from "#domain/attachment";

const SIGNATURE_BYTES = 64;

/** Returns the type that the content of the file at `uri` has, or null. */
export async function detectMime(fileSystem, uri) {
  const range = { offset: 0, length: SIGNATURE_BYTES };
  return filetypemime(await fileSystem.readBytes(uri, range))[0] ?? null;
}

/**
 * The size and type check of every MediaStore. It reads the file itself, since
 * a picker can report no size or a wrong type.
 */
export async function inspectFile(fileSystem, { uri, name }) {
  return describeAttachment({
    name,
    sizeBytes: await fileSystem.getSize(uri),
    mime: await detectMime(fileSystem, uri),
  });
}
