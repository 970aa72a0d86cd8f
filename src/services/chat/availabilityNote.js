import { doc } from "firebase/firestore";

import { subscribeToDocument } from "#services/firebase/snapshots";
import { changeDocument } from "#services/firebase/transactions";

export function createAvailabilityNoteQuery({ firestore }, therapistId) {
  return {
    queryKey: ["availabilityNote", therapistId],
    subscribe: (onValue, onError) =>
      subscribeToDocument(
        doc(firestore, "therapistProfiles", therapistId),
        (profile) => onValue(profile?.availabilityNote ?? ""),
        onError,
      ),
  };
}

export function saveAvailabilityNote(services, availabilityNote) {
  const path = `therapistProfiles/${services.userId}`;
  return changeDocument(services, path, (transaction, profile) =>
    transaction.update(profile.ref, { availabilityNote }),
  );
}
