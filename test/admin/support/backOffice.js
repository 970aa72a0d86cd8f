import { randomUUID } from "node:crypto";

import { noop } from "es-toolkit";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { createProgram } from "../../../admin/createProgram.js";
import { buildUserDocument } from "../../../dev/seed/documents.js";
import { FIRESTORE_EMULATOR_HOST } from "../../support/adminProcess.js";
import { addTeardown } from "../../support/teardowns.js";

Object.assign(process.env, {
  FIRESTORE_EMULATOR_HOST,
  METADATA_SERVER_DETECTION: "none",
});

/** Returns the back office of a new, empty project in the test emulator. */
export function createBackOffice() {
  const projectId = `demo-admin-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  addTeardown(async () => {
    await firestore.terminate();
    await deleteApp(app);
  });

  /** Resolves with the command's standard output. */
  async function runCommand(...commandArguments) {
    const output = [];
    await createProgram({
      writeOut: (text) => output.push(text),
      writeErr: noop,
    }).parseAsync(["--project", projectId, ...commandArguments], {
      from: "user",
    });
    return output.join("");
  }

  async function addUser(id, role, displayName = id) {
    const user = { id, role, displayName, email: `${id}@example.org` };
    await firestore.doc(`users/${id}`).set(buildUserDocument(user));
    return user;
  }

  return {
    runCommand,
    addUser,
    readData: async (path) => (await firestore.doc(path).get()).data(),
    writeData: (path, data) => firestore.doc(path).set(data, { merge: true }),
  };
}
