import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { documentIdSchema } from "../callables/schemas.js";
import { requireConnectedClient } from "../connections/requireConnectedClient.js";

const MAX_ACTIVITY_COUNT = 100;

const schema = z.object({
  clientId: documentIdSchema,
  activityIds: z.array(documentIdSchema).max(MAX_ACTIVITY_COUNT),
});

/** Resolves with null if the activity is absent, or in no shared registration. */
async function readSharedName(transaction, clientRef, activityId) {
  const [activity, sharedUses] = await Promise.all([
    transaction.get(clientRef.collection("activities").doc(activityId)),
    transaction.get(
      clientRef
        .collection("registrations")
        .where("isPrivate", "==", false)
        .where("activities", "array-contains", activityId)
        .select()
        .limit(1),
    ),
  ]);
  return sharedUses.empty ? null : (activity.get("name") ?? null);
}

/**
 * Returns `{ id, name }` for each of `activityIds`. The rules cannot grant this
 * read, because they cannot query for a shared registration.
 */
export const getActivityNames = defineUserCallable(
  { role: "therapist", schema },
  ({ user, input: { clientId, activityIds } }) =>
    getFirestore().runTransaction(
      async (transaction) => {
        const clientRef = await requireConnectedClient(
          transaction,
          user.id,
          clientId,
        );
        const activities = await Promise.all(
          activityIds.map(async (id) => ({
            id,
            name: await readSharedName(transaction, clientRef, id),
          })),
        );
        return { activities };
      },
      { readOnly: true },
    ),
);
