// Fails if an exported bundle holds a test login, an emulator setting or a
// stand-in, and prints each bundle's size.
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { DEV_ENVIRONMENT } from "../dev/emulators/environments.js";
import { DEV_INSTITUTION, DEV_PASSWORD, LOGINS } from "../dev/seed/logins.js";

const FORBIDDEN_TEXTS = [
  DEV_PASSWORD,
  DEV_INSTITUTION.therapistCode,
  ...Object.values(LOGINS).map(({ email }) => email),
  DEV_ENVIRONMENT.projectId,
  "127.0.0.1",
  "Picker value",
  "createMemoryFileSystem",
  "createBrowserStandIns",
];

const outputDirectory = process.argv[2];
const { fileMetadata } = JSON.parse(
  readFileSync(join(outputDirectory, "metadata.json"), "utf8"),
);

for (const platform of ["ios", "android"]) {
  const bundle = readFileSync(
    join(outputDirectory, fileMetadata[platform].bundle),
  );
  console.log(`${platform} bundle: ${bundle.length} bytes`);
  for (const text of FORBIDDEN_TEXTS.filter((text) => bundle.includes(text))) {
    console.error(`The ${platform} bundle contains "${text}"`);
    process.exitCode = 1;
  }
}
