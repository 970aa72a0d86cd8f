import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { deleteApp, getApps, initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
} from "firebase/firestore/lite";

import { FIXTURES, TOKENS_VALID_AFTER } from "./fixtures.js";
import { setDocuments } from "./operations.js";

// Each test file has its own project, so parallel runs can share one emulator.
const PROJECT_ID = `demo-rules-${randomUUID().slice(0, 8)}`;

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

export async function resetDatabase() {
  await testEnvironment.clearFirestore();
  await setDocuments(server, FIXTURES);
}

/** Registers the hooks that load `rules` and restore FIXTURES for each test. */
export function setUpRulesEnvironment(rules = RULES_SOURCE) {
  beforeAll(async () => {
    // The SDK logs a warning for each denied request.
    setLogLevel("error");
    testEnvironment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { rules },
    });
  });

  beforeEach(resetDatabase);

  afterAll(async () => {
    await testEnvironment.clearFirestore();
    await testEnvironment.cleanup();
    await Promise.all(getApps().map(deleteApp));
  });
}
