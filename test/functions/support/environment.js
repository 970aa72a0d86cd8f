import {
  FUNCTION_SECRETS,
  getFunctionParams,
} from "../../../dev/emulators/functionSettings.js";
import { EMULATOR_ENVIRONMENT } from "../../support/firebase/emulatorEnvironment.js";
import {
  clearProject,
  getWorkerProjectId,
} from "../../support/firebase/workerProject.js";

// The Functions emulator runs no trigger on this project.
export const PROJECT_ID = getWorkerProjectId("functions");

// The SDK formats a stack trace for each request, and Jest raises this to 100.
Error.stackTraceLimit = 10;

beforeAll(() => clearProject(PROJECT_ID));

Object.assign(
  process.env,
  getFunctionParams(EMULATOR_ENVIRONMENT),
  FUNCTION_SECRETS,
  {
    FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: "none",
  },
);

// The functions' logger keeps the console methods that it finds at import.
const consoleSpies = ["debug", "info", "log", "warn", "error"].map((method) =>
  jest.spyOn(console, method).mockImplementation(),
);

/** Returns what the functions have logged during the current test. */
export function getLogText() {
  return consoleSpies.flatMap((spy) => spy.mock.calls).join("\n");
}
