import { parseArgs } from "node:util";

import { DEV_ENVIRONMENT } from "./emulators/environments.js";
import { runWithEmulators } from "./emulators/runWithEmulators.js";

const { lan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
const hostOption = lan ? "--lan" : "--localhost";

await runWithEmulators(
  `node dev/seed/index.js && expo start dev --dev-client ${hostOption} --port ${DEV_ENVIRONMENT.ports.metro}`,
  { environment: DEV_ENVIRONMENT, isLanEnabled: lan },
);
