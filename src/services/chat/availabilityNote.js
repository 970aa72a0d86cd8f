import { doc, runTransaction } from "firebase/firestore";

import { assertOnline } from "#services/app/connectivity";
import { subscribeToDocument } from "#services/firebase/snapshots";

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

export async function saveAvailabilityNote(
  { firestore, connectivity, userId },
  availabilityNote,
) {
  assertOnline(connectivity);
  // Without a server, a transaction fails, whereas `updateDoc` never settles.
  await runTransaction(firestore, async (transaction) => {
    transaction.update(doc(firestore, "therapistProfiles", userId), {
      availabilityNote,
    });
  });
}
