// Cloud Build installs functions/ alone, with `npm ci`. npm does not update a
// workspace's own lockfile: docs/deployment.md has the command.
import { readFileSync } from "node:fs";

import { mapValues } from "es-toolkit";

const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));
const { dependencies } = readJson("functions/package.json");
const { packages } = readJson("functions/package-lock.json");

test("the lockfile has the versions of functions/package.json", () => {
  const lockedVersions = mapValues(
    packages[""].dependencies,
    (range, name) => packages[`node_modules/${name}`].version,
  );

  expect(lockedVersions).toEqual(dependencies);
});

test("the lockfile has each package's checksum, and no registry host", () => {
  const invalidPaths = Object.keys(packages).filter(
    (path) => path && (packages[path].resolved || !packages[path].integrity),
  );

  expect(invalidPaths).toEqual([]);
});
