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

/** A suspended therapist's invite is invalid until the suspension ends. */
export function assertCanRedeem({ client, connection, therapist }) {
  if (
    connection?.status !== "pending" ||
    connection.expiresAt.toMillis() <= Date.now() ||
    therapist.suspendedAt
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
 * limit on wrong guesses. `inputShape` declares any other input.
 * `handler` receives `{ user, auth, input, connection }`.
 */
export function defineInviteCodeCallable(inputShape, handler) {
  const schema = z.object({ ...inputShape, inviteCode: typedCodeSchema });
  return defineUserCallable(
    { role: "client", schema },
    ({ user, auth, input, ipAddress }) => {
      const origin = { subject: user.id, ipAddress };
      return runRateLimited("guessInviteCode", origin, async () => {
        const connection = await findConnectionByCode(input.inviteCode);
        if (!connection) {
          throw createInvalidInviteError();
        }
        return handler({ user, auth, input, connection });
      });
    },
  );
}
