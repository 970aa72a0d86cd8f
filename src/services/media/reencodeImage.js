import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { AttachmentError } from "#domain/attachment";

const MAX_IMAGE_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 0.85;

async function renderWithinLimit(context) {
  const image = await context.renderAsync().catch(() => {
    throw new AttachmentError("unsupported", "The file is no decodable image");
  });
  const longEdge = image.width >= image.height ? "width" : "height";
  if (image[longEdge] <= MAX_IMAGE_EDGE_PIXELS) {
    return image;
  }
  image.release();
  return context.resize({ [longEdge]: MAX_IMAGE_EDGE_PIXELS }).renderAsync();
}

/**
 * Writes the pixels of an image to a new file, without metadata such as its
 * location, and returns that file's URI. A PNG keeps its transparency.
 */
export async function reencodeImage(uri, mime) {
  const context = ImageManipulator.manipulate(uri);
  let image = null;
  try {
    image = await renderWithinLimit(context);
    const result = await image.saveAsync({
      format: mime === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return result.uri;
  } finally {
    image?.release();
    context.release();
  }
}
