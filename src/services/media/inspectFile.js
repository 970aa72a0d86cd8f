import { filetypemime } from "magic-bytes.js";

import { PDF_MIME, validateAttachment } from "#domain/chat/attachment";

// PDF readers accept a header anywhere in the first 1,024 bytes, and web servers
// often put a byte order mark or blank lines before it.
const SIGNATURE_BYTES = 1024;
const PDF_HEADER_PATTERN = /^(\xef\xbb\xbf)?\s*%PDF-/;

/** Returns the type that the content of the file at `uri` has, or null. */
export async function detectMime(fileSystem, uri) {
  const range = { offset: 0, length: SIGNATURE_BYTES };
  const bytes = await fileSystem.readBytes(uri, range);
  return PDF_HEADER_PATTERN.test(String.fromCharCode(...bytes))
    ? PDF_MIME
    : (filetypemime(bytes)[0] ?? null);
}

/**
 * The size and type check of every MediaStore. It reads the file itself, since
 * a picker can report no size or a wrong type.
 */
export async function inspectFile(fileSystem, { uri, name }) {
  return validateAttachment({
    name,
    sizeBytes: await fileSystem.getSize(uri),
    mime: await detectMime(fileSystem, uri),
  });
}
