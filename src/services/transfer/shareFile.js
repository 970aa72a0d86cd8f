import { AppState } from "react-native";

/** After a slow operation, a share sheet could open above the lock screen. */
export function canOpenShareSheet({ appLock }) {
  const { isLocked } = appLock.store.getState();
  return !isLocked && AppState.currentState === "active";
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
