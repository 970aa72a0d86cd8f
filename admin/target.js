import { readFileSync } from "node:fs";

import {
  applicationDefault,
  deleteApp,
  initializeApp,
} from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

// Firebase reserves the "demo-" prefix for projects that exist only in emulators.
const EMULATOR_PROJECT_ID = "demo-tidenote";
const PROJECT_ID_PATTERN = /^[a-z][a-z\d-]{4,28}[a-z\d]$/;

/**
 * Returns the `{ projectId, emulatorHost, authEmulatorHost }` that the options
 * name. `emulatorHost` is null for a real project. There is no default target.
 */
export function resolveTarget({ emulator, project }) {
  if (emulator) {
    const { emulators } = JSON.parse(readFileSync("firebase.json", "utf8"));
    const { host, port } = emulators.firestore;
    return {
      projectId: EMULATOR_PROJECT_ID,
      emulatorHost: `${host}:${port}`,
      authEmulatorHost: `${host}:${emulators.auth.port}`,
    };
  }
  if (project === undefined) {
    throw new Error("no target: pass --emulator or --project <id>");
  }
  if (!PROJECT_ID_PATTERN.test(project)) {
    throw new Error(`--project "${project}" is not a Firebase project id`);
  }
  // firebase-admin reads this variable for any project id.
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST || null;
  const authEmulatorHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  return { projectId: project, emulatorHost, authEmulatorHost };
}

export function describeTarget({ projectId, emulatorHost }) {
  return emulatorHost
    ? `Project ${projectId}, in the emulator at ${emulatorHost}`
    : `Project ${projectId}`;
}

async function selectEmulator(emulatorHost) {
  process.env.FIRESTORE_EMULATOR_HOST = emulatorHost;
  // Otherwise the SDK looks for credentials on Google Cloud's metadata server.
  process.env.METADATA_SERVER_DETECTION = "none";
  // The SDK itself would retry a refused connection for minutes.
  await fetch(`http://${emulatorHost}`).catch(() => {
    throw new Error(`no emulator at ${emulatorHost}: start \`npm run dev\``);
  });
}

/** Resolves with the result of `operation(firestore)` on `target`. */
export async function runOnTarget(
  { projectId, emulatorHost, authEmulatorHost },
  operation,
) {
  if (authEmulatorHost) {
    process.env.FIREBASE_AUTH_EMULATOR_HOST = authEmulatorHost;
  }
  if (emulatorHost) {
    await selectEmulator(emulatorHost);
  } else {
    // Rejects with the SDK's instructions if there are no credentials.
    await applicationDefault().getAccessToken();
  }
  const app = initializeApp({ projectId });
  const firestore = getFirestore(app);
  try {
    return await operation(firestore);
  } finally {
    await firestore.terminate();
    await deleteApp(app);
  }
}
