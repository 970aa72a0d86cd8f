import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { documentIdSchema } from "../callables/schemas.js";
import { deleteInvite } from "../connections/closeConnection.js";
import { requireOwnConnection } from "../connections/requireOwnConnection.js";

export const revokeInvite = defineUserCallable(
  { role: "therapist", schema: z.object({ connectionId: documentIdSchema }) },
  async ({ user, input }) => {
    const connection = await requireOwnConnection(user, input.connectionId);
    if (!(await deleteInvite(connection.ref))) {
      throw createCallableError(
        "not-found",
        `Connection ${connection.id} is not pending`,
      );
    }
    return {};
  },
);
