// The part of expo-image-manipulator that the app uses. It decodes only the
// images that a test has registered, and saves their pixels without metadata.
import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";

export const SaveFormat = { JPEG: "jpeg", PNG: "png", WEBP: "webp" };

export const IMAGE_SIGNATURES = {
  jpeg: Buffer.from("ffd8ffdb", "hex"),
  png: Buffer.from("89504e470d0a1a0a", "hex"),
  heic: Buffer.from("\0\0\0\x18ftypheic"),
};

const imagesByUri = new Map();

/** Makes `uri` decode as `image`, a `{ fileSystem, pixels, width, height }`. */
export function registerImage(uri, image) {
  imagesByUri.set(uri, image);
}

/** A mock that receives the `{ uri, width, height }` of each saved image. */
export const onImageSaved = jest.fn();

function createImageRef({ fileSystem, pixels, width, height }) {
  async function saveAsync({ format = SaveFormat.JPEG } = {}) {
    const uri = `file:///cache/ImageManipulator/${randomUUID()}.${format}`;
    fileSystem.writeFile(
      uri,
      Buffer.concat([IMAGE_SIGNATURES[format], pixels]),
    );
    registerImage(uri, { fileSystem, pixels, width, height });
    onImageSaved({ uri, width, height });
    return { uri, width, height };
  }
  return { width, height, saveAsync, release() {} };
}

function manipulate(uri) {
  let image = imagesByUri.get(uri);
  const context = {
    resize({ width, height }) {
      const ratio = image.width / image.height;
      const size = {
        width: width ?? height * ratio,
        height: height ?? width / ratio,
      };
      const byteCount = image.pixels.length * (size.width / image.width) ** 2;
      image = {
        ...image,
        ...size,
        pixels: image.pixels.subarray(0, byteCount),
      };
      return context;
    },
    async renderAsync() {
      if (!image) {
        throw new Error(`Could not load the image: ${uri}`);
      }
      return createImageRef(image);
    },
    release() {},
  };
  return context;
}

export const ImageManipulator = { manipulate };
