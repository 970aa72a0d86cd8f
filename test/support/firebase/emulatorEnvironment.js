import {
  getEnvironment,
  TEST_ENVIRONMENT,
} from "../../../dev/emulators/environments.js";

/** The emulators of `npm run bench` while that runs, else those of `npm test`. */
export const EMULATOR_ENVIRONMENT = getEnvironment(
  process.env.GCLOUD_PROJECT ?? TEST_ENVIRONMENT.projectId,
);
