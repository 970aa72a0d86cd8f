// All tests share `config/app`, so its minimum is below the version of a
// default test device.
import { doc, setDoc } from "firebase/firestore/lite";

import { adminFirestore } from "../firebase/adminFirestore.js";
import { createTestDevice } from "./testDevice.js";

export const MINIMUM_VERSION = "0.10.0";
export const OUTDATED_VERSION = "0.9.0";

export function updateAppConfig(fields) {
  return setDoc(doc(adminFirestore, "config/app"), fields, { merge: true });
}

export function writeMinimumVersion() {
  return updateAppConfig({ minimumAppVersion: MINIMUM_VERSION });
}

export function createOutdatedDevice() {
  return createTestDevice({ appVersion: OUTDATED_VERSION });
}
