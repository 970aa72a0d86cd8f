import { collection, limit, orderBy, query } from "firebase/firestore";

import { subscribeToQuery } from "#services/firebase/snapshots";
import { changeDocument } from "#services/firebase/transactions";

// The query's limit. Older notices load as newer ones are dismissed.
const MAX_NOTICE_COUNT = 50;

export function createNoticesQuery({ firestore, userId }) {
  return {
    queryKey: ["notices"],
    subscribe: (onValue, onError) =>
      subscribeToQuery(
        query(
          collection(firestore, "users", userId, "notices"),
          orderBy("createdAt", "desc"),
          limit(MAX_NOTICE_COUNT),
        ),
        onValue,
        onError,
      ),
  };
}

/** Does nothing if a later event has replaced the notice. */
function changeNotice(services, { id, versionId }, writeChange, options) {
  const path = `users/${services.userId}/notices/${id}`;
  function writeIfCurrent(transaction, snapshot) {
    if (snapshot.get("versionId") === versionId) {
      writeChange(transaction, snapshot.ref);
    }
  }
  return changeDocument(services, path, writeIfCurrent, options);
}

/** Clearing `isMailed` lets the server mail about the next notice. */
export function markNoticeAsSeen(services, notice, options) {
  const writeChange = (transaction, ref) =>
    transaction.update(ref, { isSeen: true, isMailed: false });
  return changeNotice(services, notice, writeChange, options);
}

export function deleteNotice(services, notice, options) {
  const writeChange = (transaction, ref) => transaction.delete(ref);
  return changeNotice(services, notice, writeChange, options);
}
