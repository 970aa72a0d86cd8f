import { getFirestore } from "firebase-admin/firestore";

import { hashValues } from "../codes/hashValues.js";

/**
 * Returns the reference of a deleted account's tombstone. It has no fields and
 * never expires, because a device can stay offline for any length of time.
 */
export function getAccountTombstoneRef(userId) {
  return getFirestore().doc(`deletedAccounts/${hashValues(userId)}`);
}
