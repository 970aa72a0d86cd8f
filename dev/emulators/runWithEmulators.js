import { readFileSync, writeFileSync } from "node:fs";

import { concurrently } from "concurrently";

import { writeFunctionSettings } from "./functionSettings.js";

const PHONE_FACING_EMULATORS = ["auth", "firestore", "functions"];
const DISABLE_KEEP_ALIVE_URL = import.meta.resolve("./disableKeepAlive.js");

function writeFirebaseConfig({ projectId, portOffset }, isLanEnabled) {
  const config = JSON.parse(readFileSync("firebase.json", "utf8"));
  for (const [name, emulator] of Object.entries(config.emulators)) {
    if (emulator.port) {
      emulator.port += portOffset;
    }
    if (isLanEnabled && PHONE_FACING_EMULATORS.includes(name)) {
      emulator.host = "0.0.0.0";
    }
  }
  config.emulators.firestore.websocketPort += portOffset;

  const configPath = `firebase.${projectId}.generated.json`;
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

/**
 * Runs the shell `command` while the emulators and the mail inbox of
 * `environment` are up, and sets this process's exit code to its result. With
 * `isSingleProcess`, all functions run in one process, one call at a time.
 */
export async function runWithEmulators(
  command,
  {
    environment,
    isLanEnabled = false,
    logsToStderr = false,
    isSingleProcess = false,
  },
) {
  const configPath = writeFirebaseConfig(environment, isLanEnabled);
  writeFunctionSettings(environment);
  const env = {
    GCLOUD_PROJECT: environment.projectId,
    METADATA_SERVER_DETECTION: "none",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
  };
  if (isSingleProcess) {
    env.NODE_OPTIONS = `--import ${DISABLE_KEEP_ALIVE_URL} ${process.env.NODE_OPTIONS ?? ""}`;
  }
  const redirection = logsToStderr ? "1>&2" : "";
  const inspection = isSingleProcess
    ? `--inspect-functions ${environment.ports.inspector}`
    : "";
  const { result } = concurrently(
    [
      { name: "mail", command: "node dev/emulators/mailInbox.js", env },
      {
        name: "emulators",
        command: `firebase emulators:exec --config ${configPath} --project ${environment.projectId} --only auth,firestore,functions ${inspection} --log-verbosity QUIET {1} ${redirection}`,
        env,
      },
    ],
    {
      additionalArguments: [command],
      killOthersOn: ["success", "failure"],
      killSignal: "SIGINT",
      raw: true,
      successCondition: "command-emulators",
    },
  );
  process.exitCode = await result.then(
    () => 0,
    () => 1,
  );
}
