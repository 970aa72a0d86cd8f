import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { documentIdSchema } from "../callables/schemas.js";
import { closeConnection } from "./closeConnection.js";
import { requireOwnConnection } from "./requireOwnConnection.js";

export const endConnection = defineUserCallable(
  { schema: z.object({ connectionId: documentIdSchema }) },
  async ({ user, input: { connectionId } }) => {
    await requireOwnConnection(user, connectionId);
    await closeConnection(getFirestore(), { connectionId, endedBy: user.role });
    return {};
  },
);
