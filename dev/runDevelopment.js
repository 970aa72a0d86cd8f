import { parseArgs } from "node:util";

import { DEV_ENVIRONMENT } from "./emulators/environments.js";
import { runWithEmulators } from "./emulators/runWithEmulators.js";
import { printLoginsWhenReady } from "./printLogins.js";

const { lan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
const hostOption = lan ? "--lan" : "--localhost";

printLoginsWhenReady().catch(console.error);
await runWithEmulators(
  `node dev/seed/index.js && expo start dev --dev-client ${hostOption} --port ${DEV_ENVIRONMENT.ports.metro}`,
  { environment: DEV_ENVIRONMENT, isLanEnabled: lan },
);
// After a failed start, printLoginsWhenReady is still waiting for Metro.
process.exit();
