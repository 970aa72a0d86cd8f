import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { AttachmentError } from "#domain/chat/attachment";

const MAX_IMAGE_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 0.85;

async function renderWithinLimit(context, maxEdgePixels) {
  const image = await context.renderAsync().catch(() => {
    throw new AttachmentError("unsupported", "Cannot decode image");
  });
  const longEdge = image.width >= image.height ? "width" : "height";
  if (image[longEdge] <= maxEdgePixels) {
    return image;
  }
  image.release();
  return context.resize({ [longEdge]: maxEdgePixels }).renderAsync();
}

/**
 * Writes the pixels of an image to a new file, without metadata such as its
 * location, and returns that file's URI. A PNG keeps its transparency.
 */
export async function reencodeImage(
  uri,
  mime,
  { maxEdgePixels = MAX_IMAGE_EDGE_PIXELS, quality = JPEG_QUALITY } = {},
) {
  const context = ImageManipulator.manipulate(uri);
  let image = null;
  try {
    image = await renderWithinLimit(context, maxEdgePixels);
    const result = await image.saveAsync({
      format: mime === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: quality,
    });
    return result.uri;
  } finally {
    image?.release();
    context.release();
  }
}
