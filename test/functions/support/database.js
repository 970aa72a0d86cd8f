import { clearProject } from "../../support/firebase/workerProject.js";
import { PROJECT_ID } from "./environment.js";
import { firestore } from "./functions.js";

export async function readData(path) {
  return (await firestore.doc(path).get()).data();
}

/** Merges every document of `documentsByPath` into the database, in one commit. */
export async function writeDocuments(documentsByPath) {
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documentsByPath)) {
    batch.set(firestore.doc(path), data, { merge: true });
  }
  await batch.commit();
}

/** Moves a document's `expiresAt` back, as if it was written `ageMs` earlier. */
export async function ageDocument(path, ageMs) {
  const { expiresAt } = await readData(path);
  await firestore
    .doc(path)
    .update({ expiresAt: new Date(expiresAt.toMillis() - ageMs) });
}

// Only the REST API offers a query over all collections.
async function listAllPaths() {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  const rootName = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(`http://${host}/v1/${rootName}:runQuery`, {
    method: "POST",
    headers: { Authorization: "Bearer owner" },
    body: JSON.stringify({
      structuredQuery: {
        from: [{ allDescendants: true }],
        select: { fields: [{ fieldPath: "__name__" }] },
      },
    }),
  });
  if (!response.ok) {
    throw new Error(`runQuery returned status ${response.status}`);
  }
  return (await response.json())
    .filter(({ document }) => document)
    .map(({ document }) => document.name.replace(`${rootName}/`, ""));
}

/** Returns every document's snapshot, also those under a missing parent. */
export async function listAllDocuments() {
  const refs = (await listAllPaths()).map((path) => firestore.doc(path));
  return refs.length > 0 ? firestore.getAll(...refs) : [];
}

export function clearDatabase() {
  return clearProject(PROJECT_ID);
}
