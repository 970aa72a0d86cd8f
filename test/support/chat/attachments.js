import { Buffer } from "node:buffer";
import { createHash, randomBytes, randomUUID } from "node:crypto";

import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";

import {
  IMAGE_SIGNATURES,
  registerImage,
} from "../../fakes/expoImageManipulator.js";

export const LOCATION_METADATA = "GPS 52.3676 N 4.9041 E";

function buildFile(signature, sizeBytes) {
  return Buffer.concat(
    [Buffer.from(signature.padEnd(64)), randomBytes(sizeBytes)],
    sizeBytes,
  );
}

export const buildPdf = (sizeBytes = 2048) =>
  buildFile("%PDF-1.7\n", sizeBytes);
export const buildZip = () => buildFile("PK\x03\x04", 2048);

/** Jest takes too long to compare large files byte by byte. */
export function hashBytes(bytes) {
  return createHash("sha256").update(bytes).digest("hex");
}

/** Writes `bytes` to the picker's cache directory, and returns `{ uri, name }`. */
export function writePickedFile(fileSystem, bytes, name = "Plan.pdf") {
  const uri = `file:///cache/DocumentPicker/${randomUUID()}`;
  fileSystem.writeFile(uri, bytes);
  return { uri, name };
}

/** Writes an image with a location, whose pixels take `sizeBytes`. */
export function writePickedImage(
  fileSystem,
  { format = "jpeg", sizeBytes = 2048, width = 1600, height = 1200 } = {},
) {
  const pixels = randomBytes(sizeBytes);
  const metadata = Buffer.from(LOCATION_METADATA.padEnd(64));
  const bytes = Buffer.concat([IMAGE_SIGNATURES[format], metadata, pixels]);
  const file = writePickedFile(fileSystem, bytes, `Amsterdam.${format}`);
  registerImage(file.uri, { fileSystem, pixels, width, height });
  return file;
}

export function selectInDocumentPicker({ uri, name }) {
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri, name }],
  });
}

export function selectInPhotoPicker({ uri, name }) {
  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri, fileName: name, type: "image" }],
  });
}
