import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";

import { EMULATOR_ENVIRONMENT } from "../../support/emulatorEnvironment.js";

// Each test file has a project of its own, so its database starts empty and
// the Functions emulator runs no trigger on it.
const projectId = `demo-functions-${randomUUID().slice(0, 8)}`;

Object.assign(
  process.env,
  parseEnv(readFileSync("functions/.env.local", "utf8")),
  {
    FIREBASE_CONFIG: JSON.stringify({ projectId }),
    GCLOUD_PROJECT: projectId,
    METADATA_SERVER_DETECTION: "none",
    SMTP_PASSWORD: "any password",
    SMTP_PORT: String(EMULATOR_ENVIRONMENT.ports.smtp),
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
