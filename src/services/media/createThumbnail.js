import { MAX_THUMBNAIL_LENGTH } from "#domain/chat/attachment";
import { readChunk } from "#services/media/attachmentFiles";
import { reencodeImage } from "#services/media/reencodeImage";

const EDGE_PIXEL_OPTIONS = [560, 400, 280, 120];
const JPEG_QUALITY = 0.6;

/** Resolves with the largest base64 JPEG within MAX_THUMBNAIL_LENGTH, or null. */
export async function createThumbnail(fileSystem, imageUri) {
  for (const maxEdgePixels of EDGE_PIXEL_OPTIONS) {
    const uri = await reencodeImage(imageUri, "image/jpeg", {
      maxEdgePixels,
      quality: JPEG_QUALITY,
    });
    const thumbnail = await readChunk(fileSystem, uri, 0);
    await fileSystem.removeFile(uri);
    if (thumbnail.length <= MAX_THUMBNAIL_LENGTH) {
      return thumbnail;
    }
  }
  return null;
}
