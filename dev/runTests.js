import { devNull } from "node:os";

import { quote } from "shell-quote";

import { TEST_ENVIRONMENT } from "./emulators/environments.js";
import { runWithEmulators } from "./emulators/runWithEmulators.js";

process.env.JAVA_TOOL_OPTIONS = [
  // The Firestore emulator would spend half its CPU time on optimising compilation.
  "-XX:TieredStopAtLevel=1",
  // It would log each connection, and a stack trace for each denied request.
  "-XX:-StackTraceInThrowable",
  `-Djava.util.logging.config.file=${devNull}`,
  process.env.JAVA_TOOL_OPTIONS ?? "-XX:+UseSerialGC",
].join(" ");

const jestArguments = process.argv.slice(2);
if (jestArguments.length === 0) {
  process.env.IS_FULL_TEST_RUN = "true";
}

await runWithEmulators(quote(["jest", ...jestArguments]), {
  environment: TEST_ENVIRONMENT,
  // A process for each function would take a minute of CPU time to start.
  isSingleProcess: true,
});
