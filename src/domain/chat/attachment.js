import { deburr } from "es-toolkit";

import { AppError } from "#domain/common/errors";

export const BYTES_PER_KB = 1024;
export const BYTES_PER_MB = 1024 * BYTES_PER_KB;
export const MAX_ATTACHMENT_BYTES = 20 * BYTES_PER_MB;
export const PDF_MIME = "application/pdf";

// In base64 characters. Six thumbnails and a page of messages stay below 300 kB.
export const MAX_THUMBNAIL_LENGTH = 36_000;
export const MAX_FILE_NAME_LENGTH = 255;
const MAX_PATH_SEGMENT_LENGTH = 100;

export const EXTENSIONS_BY_MIME = {
  [PDF_MIME]: "pdf",
  "image/gif": "gif",
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/webp": "webp",
};

/** A file that cannot be sent. `reason` selects a key of `chat:fileErrors`. */
export class AttachmentError extends AppError {
  constructor(reason, message, sizeBytes = null) {
    super(reason, message);
    this.sizeBytes = sizeBytes;
  }
}

function shortenFileName(name) {
  // Truncation must not split a surrogate pair.
  return name.slice(0, MAX_FILE_NAME_LENGTH).replace(/[\ud800-\udbff]$/, "");
}

/**
 * Returns `{ kind, mime, sizeBytes, fileName }` for a file that may be sent,
 * and throws an AttachmentError for any other.
 */
export function validateAttachment({ name, mime, sizeBytes }) {
  if (sizeBytes === 0) {
    throw new AttachmentError("empty", "sizeBytes is 0");
  }
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new AttachmentError(
      "too-large",
      `sizeBytes ${sizeBytes} exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`,
      sizeBytes,
    );
  }
  if (!(mime in EXTENSIONS_BY_MIME)) {
    throw new AttachmentError("unsupported", `mime ${mime} is not supported`);
  }
  return {
    kind: mime === PDF_MIME ? "file" : "image",
    mime,
    sizeBytes,
    fileName: shortenFileName(name || `Tidenote.${EXTENSIONS_BY_MIME[mime]}`),
  };
}

/** Returns null for a PDF, and for a picture that release 1.0.0 sent. */
export function getThumbnailUri({ thumbnail }) {
  return thumbnail ? `data:image/jpeg;base64,${thumbnail}` : null;
}

function toPathSegment(text) {
  return deburr(text)
    .replace(/[^\w-]+/g, "_")
    .slice(0, MAX_PATH_SEGMENT_LENGTH);
}

/**
 * Returns the directory and file name under which a device caches an
 * attachment. The sender chose `id` and `fileName`, so neither is trusted.
 */
export function getCachePathSegments({ id, fileName, mime }) {
  const baseName = toPathSegment(fileName.replace(/(.)\.\w+$/, "$1"));
  return [toPathSegment(id), `${baseName}.${EXTENSIONS_BY_MIME[mime]}`];
}
