import { quote } from "shell-quote";

import { TEST_ENVIRONMENT } from "./emulators/environments.js";
import { runWithEmulators } from "./emulators/runWithEmulators.js";

await runWithEmulators(quote(["jest", ...process.argv.slice(2)]), {
  environment: TEST_ENVIRONMENT,
});
