import { shareAsync } from "expo-sharing";
import { AppState } from "react-native";

const UTIS_BY_MIME_TYPE = {
  "application/json": "public.json",
  "application/pdf": "com.adobe.pdf",
  "text/csv": "public.comma-separated-values-text",
  "text/plain": "public.plain-text",
};

/** After a slow operation, a share sheet could open above the lock screen. */
export function canOpenShareSheet({ appLock }) {
  const { isLocked } = appLock.store.getState();
  return !isLocked && AppState.currentState === "active";
}

/** Opens the system's share sheet for the file at `uri`. */
export function shareFile(uri, mimeType) {
  return shareAsync(uri, { mimeType, UTI: UTIS_BY_MIME_TYPE[mimeType] });
}

/**
 * Writes `textParts`, an iterable or async iterable of strings, to a cache file
 * and resolves with its URI. The file stays until the next launch or sign-out:
 * on Android the receiving app can read it after the share sheet has closed.
 */
export async function writeTextFile(
  fileSystem,
  { directoryName = "exports", fileName, textParts },
) {
  const uri = fileSystem.getCacheUri(directoryName, fileName);
  await fileSystem.createFile(uri);
  try {
    for await (const text of textParts) {
      await fileSystem.appendBytes(uri, new TextEncoder().encode(text));
    }
  } catch (error) {
    await fileSystem.removeFile(uri);
    throw error;
  }
  return uri;
}

export async function shareTextFile(fileSystem, { mimeType, ...file }) {
  await shareFile(await writeTextFile(fileSystem, file), mimeType);
}
