import { getDocumentAsync } from "expo-document-picker";

import { createImportedRegistration } from "#domain/importCandidates";
import { parseImportText } from "#services/transfer/parseImportText";
import { readImportText } from "#services/transfer/readImportText";

/**
 * Opens the file picker. Resolves with the result of `parseImportText` and the
 * `fileName`, or with null if the user cancels.
 */
export async function pickImportFile(fileSystem, { onProgress }) {
  // No type filter: Android's file providers disagree on the type of a CSV.
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) {
    return null;
  }
  const [{ uri, name: fileName }] = assets;
  try {
    onProgress(0);
    const text = await readImportText(fileSystem, uri);
    return {
      fileName,
      ...(await parseImportText(text, { onProgress })),
    };
  } finally {
    await fileSystem.removeFile(uri);
  }
}

/** Returns the candidates that the journal neither has nor has deleted. */
export function selectNewCandidates({ collections }, candidates) {
  const { getStoredRecord } = collections.registrations;
  return candidates.filter(({ id }) => !getStoredRecord(id));
}

/**
 * Saves `candidates`. Each yields to a registration or tombstone with its id,
 * here and on the server, so a failed import can be repeated.
 */
export function importCandidates(
  { collections, userId },
  { candidates, moodsByLabel, isShared, onProgress },
) {
  const now = new Date().toISOString();
  const options = { clientId: userId, moodsByLabel, isShared, now };
  return collections.registrations.saveManyGenerated(
    candidates.map((candidate) =>
      createImportedRegistration(candidate, options),
    ),
    onProgress,
  );
}
