import { FieldValue } from "firebase-admin/firestore";
import semver from "semver";

import { createAction } from "../createAction.js";
import { getAppConfigRef } from "../documents.js";

async function showMinimumVersion(firestore) {
  const config = await getAppConfigRef(firestore).get();
  return [`Minimum app version: ${config.get("minimumAppVersion") ?? "none"}`];
}

async function writeMinimumVersion(firestore, minimumAppVersion) {
  await getAppConfigRef(firestore).set({ minimumAppVersion }, { merge: true });
  return showMinimumVersion(firestore);
}

function setMinimumVersion(firestore, versionText) {
  const version = semver.valid(versionText);
  if (version === null || semver.prerelease(version)) {
    throw new Error(
      `version "${versionText}" is not MAJOR.MINOR.PATCH, such as 1.2.0`,
    );
  }
  return writeMinimumVersion(firestore, version);
}

function clearMinimumVersion(firestore) {
  return writeMinimumVersion(firestore, FieldValue.delete());
}

export function addMinimumVersionCommands(program) {
  const minimumVersion = program
    .command("minimum-version")
    .description("manage the oldest app version that may sync");

  minimumVersion
    .command("set")
    .description("make older apps stop syncing and ask for an update")
    .argument("<version>", "a released version, such as 1.2.0")
    .action(createAction(setMinimumVersion));

  minimumVersion
    .command("show")
    .description("print the minimum app version")
    .action(createAction(showMinimumVersion));

  minimumVersion
    .command("clear")
    .description("let every app version sync")
    .action(createAction(clearMinimumVersion));
}
