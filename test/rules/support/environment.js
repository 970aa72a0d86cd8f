import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { deleteApp, getApps, initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
} from "firebase/firestore/lite";

import { getWorkerProjectId } from "../../support/firebase/workerProject.js";
import { FIXTURES, TOKENS_VALID_AFTER } from "./fixtures.js";
import { setDocuments, takeWrittenPaths } from "./operations.js";

const PROJECT_ID = getWorkerProjectId("rules");

export const RULES_SOURCE = readFileSync("firestore.rules", "utf8");

// The Lite SDK has no cache and no streams: the rules decide every result.
function connectFirestore(mockUserToken) {
  const { hostname, port } = new URL(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}`,
  );
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, hostname, Number(port), {
    mockUserToken,
  });
  return firestore;
}

/** Returns a caller with a valid token for `userId`, changed by `claims`. */
export function createCaller(userId, claims) {
  const firestore = connectFirestore({
    sub: userId,
    role: FIXTURES[`users/${userId}`]?.role,
    email_verified: true,
    auth_time: TOKENS_VALID_AFTER,
    ...claims,
  });
  return { userId, firestore };
}

export const client = createCaller("client");
export const therapist = createCaller("therapist");
export const formerTherapist = createCaller("formerTherapist");
export const otherTherapist = createCaller("otherTherapist");
export const otherClient = createCaller("otherClient");
export const signedOut = { userId: "signedOut", firestore: connectFirestore() };

/** Bypasses the rules, as the Admin SDK does. */
export const server = { firestore: connectFirestore("owner") };

let testEnvironment;
let restoredDocuments = {};

/**
 * Restores FIXTURES, with `overrides` for some of its paths, where null is an
 * absent document. Writes only the documents that can differ.
 */
export async function resetDatabase(overrides) {
  const documents = { ...FIXTURES, ...overrides };
  const stalePaths = [
    ...takeWrittenPaths(),
    ...Object.keys(documents).filter(
      (path) => documents[path] !== restoredDocuments[path],
    ),
  ];
  if (stalePaths.length > 0) {
    await setDocuments(
      server,
      Object.fromEntries(
        stalePaths.map((path) => [path, documents[path] ?? null]),
      ),
    );
    takeWrittenPaths();
  }
  restoredDocuments = documents;
}

/** Without `rules`, the project keeps those that the emulator has loaded. */
function createTestEnvironment(rules) {
  return initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { rules },
  });
}

/**
 * Registers the hooks that restore FIXTURES for each test. `modifiedRules`
 * replace firestore.rules for the current test file.
 */
export function setUpRulesEnvironment(modifiedRules) {
  beforeAll(async () => {
    // The SDK logs a warning for each denied request.
    setLogLevel("error");
    testEnvironment = await createTestEnvironment(modifiedRules);
    await testEnvironment.clearFirestore();
  });

  beforeEach(() => resetDatabase());

  afterAll(async () => {
    await testEnvironment.cleanup();
    if (modifiedRules) {
      await createTestEnvironment(RULES_SOURCE);
    }
    await Promise.all(getApps().map(deleteApp));
  });
}
