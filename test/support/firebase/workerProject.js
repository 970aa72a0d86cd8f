import { EMULATOR_ENVIRONMENT } from "./emulatorEnvironment.js";

const { ports } = EMULATOR_ENVIRONMENT;

/**
 * Returns a project id that only this Jest worker uses. The Firestore emulator
 * compiles the rules for each new project, so test files reuse one.
 */
export function getWorkerProjectId(suiteName) {
  return `demo-${suiteName}-${process.pid}`;
}

/** Deletes every document and Auth account of `projectId` in the emulators. */
export async function clearProject(projectId) {
  const path = `emulator/v1/projects/${projectId}`;
  for (const url of [
    `http://127.0.0.1:${ports.firestore}/${path}/databases/(default)/documents`,
    `http://127.0.0.1:${ports.auth}/${path}/accounts`,
  ]) {
    const response = await fetch(url, { method: "DELETE" });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`DELETE ${url} returned ${response.status}: ${body}`);
    }
  }
}
