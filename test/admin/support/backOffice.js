import { Readable } from "node:stream";

import { noop } from "es-toolkit";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { createProgram } from "../../../admin/createProgram.js";
import { TEST_ENVIRONMENT } from "../../../dev/emulators/environments.js";
import { buildUserDocument } from "../../../dev/seed/documents.js";
import { FIRESTORE_EMULATOR_HOST } from "../../support/admin/adminProcess.js";
import { addTeardown } from "../../support/common/teardowns.js";
import {
  clearProject,
  getWorkerProjectId,
} from "../../support/firebase/workerProject.js";

Object.assign(process.env, {
  FIRESTORE_EMULATOR_HOST,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${TEST_ENVIRONMENT.ports.auth}`,
  METADATA_SERVER_DETECTION: "none",
});

// The SDK formats a stack trace for each request, and Jest raises this to 100.
Error.stackTraceLimit = 10;

const PROJECT_ID = getWorkerProjectId("admin");
const app = initializeApp({ projectId: PROJECT_ID }, PROJECT_ID);
const firestore = getFirestore(app);

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(app);
});

/** Runs a command in this process, and resolves with its standard output. */
export async function runProgram(commandArguments, inputText = "") {
  const output = [];
  await createProgram(
    { writeOut: (text) => output.push(text), writeErr: noop },
    Readable.from([inputText]),
  ).parseAsync(commandArguments, { from: "user" });
  return output.join("");
}

/** Returns the back office of an empty project in the test emulator. */
export function createBackOffice() {
  addTeardown(() => clearProject(PROJECT_ID));

  const runWithInput = (inputText, ...commandArguments) =>
    runProgram(["--project", PROJECT_ID, ...commandArguments], inputText);

  async function addUser(id, role, displayName = id) {
    const user = { id, role, displayName, email: `${id}@example.org` };
    await firestore.doc(`users/${id}`).set(buildUserDocument(user));
    return user;
  }

  return {
    app,
    runWithInput,
    runCommand: (...commandArguments) => runWithInput("", ...commandArguments),
    addUser,
    readData: async (path) => (await firestore.doc(path).get()).data(),
    writeData: (path, data) => firestore.doc(path).set(data, { merge: true }),
  };
}
