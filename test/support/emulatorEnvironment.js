import { getEnvironment } from "../../dev/emulators/environments.js";

/** The emulators that `npm test` or `npm run bench` has started. */
export const EMULATOR_ENVIRONMENT = getEnvironment(process.env.GCLOUD_PROJECT);
