import { quote } from "shell-quote";

import { DEV_ENVIRONMENT } from "./emulators/environments.js";
import { runWithEmulators } from "./emulators/runWithEmulators.js";

const { metro } = DEV_ENVIRONMENT.ports;
const captureCommand = quote([
  "node",
  "dev/screenshots/capture.js",
  ...process.argv.slice(2),
]);
const serveAndCaptureCommand = quote([
  "concurrently",
  "--raw",
  "--kill-others",
  "--success=first",
  `expo start dev --dev-client --localhost --port ${metro}`,
  `wait-on tcp:localhost:${metro} && ${captureCommand}`,
]);

await runWithEmulators(`node dev/seed/index.js && ${serveAndCaptureCommand}`, {
  environment: DEV_ENVIRONMENT,
});
