import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { typedCodeSchema } from "../callables/schemas.js";
import { runRateLimited } from "../rateLimits/runRateLimited.js";

/** Returns the connection with `inviteCode`, whatever its status, or null. */
export async function findConnectionByCode(inviteCode) {
  const connections = await getFirestore()
    .collection("connections")
    .where("inviteCode", "==", inviteCode)
    .limit(1)
    .get();
  return connections.docs[0]?.data() ?? null;
}

// Wrong, used, revoked and expired codes are indistinguishable to the caller.
function createInvalidInviteError() {
  return createCallableError(
    "invalid-invite",
    "inviteCode matches no open invite",
  );
}

export function assertCanRedeem(client, connection) {
  if (
    connection?.status !== "pending" ||
    connection.expiresAt.toMillis() <= Date.now()
  ) {
    throw createInvalidInviteError();
  }
  if (client.activeTherapistId) {
    throw createCallableError(
      "already-connected",
      `Client ${client.id} has an active connection`,
    );
  }
}

/**
 * Defines a client's callable that takes `{ inviteCode }`, under one shared
 * limit on wrong guesses. `handler` receives `{ user, auth, connection }`.
 */
export function defineInviteCodeCallable(handler) {
  return defineUserCallable(
    { role: "client", schema: z.object({ inviteCode: typedCodeSchema }) },
    ({ user, auth, input, ipAddress }) => {
      const origin = { subject: user.id, ipAddress };
      return runRateLimited("guessInviteCode", origin, async () => {
        const connection = await findConnectionByCode(input.inviteCode);
        if (!connection) {
          throw createInvalidInviteError();
        }
        return handler({ user, auth, connection });
      });
    },
  );
}
