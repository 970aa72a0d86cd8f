import { doc } from "firebase/firestore";

import { subscribeToDocument } from "#services/firebase/snapshots";
import { changeDocument } from "#services/firebase/transactions";

export function createAbsenceQuery({ firestore }, therapistId) {
  return {
    queryKey: ["absence", therapistId],
    subscribe: (onValue, onError) =>
      subscribeToDocument(
        doc(firestore, "therapistProfiles", therapistId),
        (profile) => onValue(profile?.absence ?? null),
        onError,
      ),
  };
}

/** Replaces the user's absence. Null removes it. */
export function saveAbsence(services, absence) {
  const path = `therapistProfiles/${services.userId}`;
  return changeDocument(services, path, (transaction, profile) =>
    transaction.update(profile.ref, { absence }),
  );
}
