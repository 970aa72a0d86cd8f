import { getDocumentAsync } from "expo-document-picker";
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";

import { PDF_MIME } from "#domain/chat/attachment";
import { createId } from "#domain/common/ids";
import { getAttachmentUri } from "#services/media/attachmentFiles";
import { createThumbnail } from "#services/media/createThumbnail";
import { detectMime, inspectFile } from "#services/media/inspectFile";
import { reencodeImage } from "#services/media/reencodeImage";

const PICKERS_BY_SOURCE = {
  photos: () => launchImageLibraryAsync({ mediaTypes: ["images"] }),
  files: () => getDocumentAsync({ type: [PDF_MIME, "image/*"] }),
};

/** The system's pickers need no permission, so the app never asks for one. */
export async function isPhotoAccessDenied() {
  return (await getMediaLibraryPermissionsAsync()).status === "denied";
}

async function moveToCache(fileSystem, file) {
  try {
    const attachment = {
      id: createId(),
      ...(await inspectFile(fileSystem, file)),
    };
    if (attachment.kind === "image") {
      attachment.thumbnail = await createThumbnail(fileSystem, file.uri);
    }
    const uri = getAttachmentUri(fileSystem, attachment);
    // `moveFile` does not create directories.
    await fileSystem.createFile(uri);
    await fileSystem.moveFile(file.uri, uri);
    return { attachment, uri };
  } finally {
    await fileSystem.removeFile(file.uri);
  }
}

/**
 * Opens the picker of `source`, "photos" or "files". Resolves with a checked
 * `{ attachment, uri }`, or with null if the user cancels.
 */
export async function pickAttachment(fileSystem, source) {
  const { canceled, assets } = await PICKERS_BY_SOURCE[source]();
  if (canceled) {
    return null;
  }
  const [{ uri, name }] = assets;
  try {
    const mime = await detectMime(fileSystem, uri);
    // An image's file name is replaced, because it can contain a date or a
    // location.
    const file =
      mime === PDF_MIME || (await fileSystem.getSize(uri)) === 0
        ? { uri, name }
        : { uri: await reencodeImage(uri, mime) };
    return await moveToCache(fileSystem, file);
  } finally {
    await fileSystem.removeFile(uri);
  }
}
