import { initializeApp } from "firebase/app";
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  updateDoc,
  writeBatch,
} from "firebase/firestore/lite";

import { waitForIdleChannels } from "./channelRequests.js";
import { EMULATOR_ENVIRONMENT } from "./emulatorEnvironment.js";

const { projectId, ports } = EMULATOR_ENVIRONMENT;

/** A `firebase/firestore/lite` client that the emulator exempts from rules. */
export const adminFirestore = getFirestore(
  initializeApp({ projectId }, "admin"),
);
connectFirestoreEmulator(adminFirestore, "127.0.0.1", ports.firestore, {
  mockUserToken: "owner",
});

export async function readDocument(path) {
  return (await getDoc(doc(adminFirestore, path))).data();
}

export async function readCollection(path) {
  const snapshot = await getDocs(collection(adminFirestore, path));
  return snapshot.docs.map((document) => document.data());
}

/** Writes all of `dataByPath` in one commit. */
export async function writeDocuments(dataByPath) {
  const batch = writeBatch(adminFirestore);
  for (const [path, data] of Object.entries(dataByPath)) {
    batch.set(doc(adminFirestore, path), data);
  }
  await waitForIdleChannels();
  await batch.commit();
}

export function writeDocument(path, data) {
  return writeDocuments({ [path]: data });
}

export async function updateDocument(path, changes) {
  await waitForIdleChannels();
  await updateDoc(doc(adminFirestore, path), changes);
}
