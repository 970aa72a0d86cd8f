import { initializeApp } from "firebase/app";
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
  updateDoc,
} from "firebase/firestore/lite";

import { TEST_ENVIRONMENT } from "../../dev/emulators/environments.js";
import { waitForIdleChannels } from "./channelRequests.js";

const { projectId, ports } = TEST_ENVIRONMENT;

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

export async function writeDocument(path, data) {
  await waitForIdleChannels();
  await setDoc(doc(adminFirestore, path), data);
}

export async function updateDocument(path, changes) {
  await waitForIdleChannels();
  await updateDoc(doc(adminFirestore, path), changes);
}
