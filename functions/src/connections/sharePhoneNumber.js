import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { createTextSchema, documentIdSchema } from "../callables/schemas.js";
import { requireOwnConnection } from "./requireOwnConnection.js";

export const MAX_PHONE_NUMBER_LENGTH = 32;

const schema = z.object({
  connectionId: documentIdSchema,
  clientPhone: z
    .object({
      phone: createTextSchema(MAX_PHONE_NUMBER_LENGTH).regex(/\p{Nd}/u),
      // The country in which `phone` is dialled as written.
      country: z
        .string()
        .regex(/^[A-Z]{2}$/)
        .nullable(),
    })
    .nullable(),
});

/** Stores `clientPhone` in an active connection. Null removes it. */
export const sharePhoneNumber = defineUserCallable(
  { role: "client", schema },
  async ({ user, input: { connectionId, clientPhone } }) => {
    const { ref } = await requireOwnConnection(user, connectionId);
    await getFirestore().runTransaction(async (transaction) => {
      if ((await transaction.get(ref)).get("status") !== "active") {
        throw createCallableError(
          "not-connected",
          `Connection ${connectionId} is not active`,
        );
      }
      transaction.update(ref, { clientPhone });
    });
    return {};
  },
);
