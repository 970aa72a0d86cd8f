import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { documentIdSchema } from "../callables/schemas.js";
import { closeConnection } from "./closeConnection.js";
import { closingMessageSchema } from "./closingMessage.js";
import { requireOwnConnection } from "./requireOwnConnection.js";

const schema = z.object({
  connectionId: documentIdSchema,
  closingMessage: closingMessageSchema.nullish(),
});

/**
 * With a therapist's `closingMessage`, returns `{ isMessageSent }`, which is
 * false if the connection had already ended without it.
 */
export const endConnection = defineUserCallable(
  { schema },
  async ({ user, input: { connectionId, closingMessage } }) => {
    const { ref } = await requireOwnConnection(user, connectionId);
    if (closingMessage && user.role !== "therapist") {
      throw createCallableError(
        "wrong-role",
        `closingMessage is not allowed for role ${user.role}`,
      );
    }
    await closeConnection(getFirestore(), {
      connectionId,
      endedBy: user.role,
      closingMessage,
      requiresReadChat: user.role === "therapist",
    });
    if (!closingMessage) {
      return {};
    }
    const messageRef = ref.collection("messages").doc(closingMessage.id);
    return { isMessageSent: (await messageRef.get()).exists };
  },
);
