import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { documentIdSchema } from "../callables/schemas.js";
import { requireOwnConnection } from "../connections/requireOwnConnection.js";
import { updateSummary } from "./updateSummary.js";

export const MAX_CONNECTION_COUNT = 25;

const schema = z.object({
  connectionIds: z.array(documentIdSchema).max(MAX_CONNECTION_COUNT),
  isReviewed: z.boolean().default(false),
});

/** Creates missing summaries. Ignores a client's `isReviewed`. */
export const updateSummaries = defineUserCallable(
  { schema },
  async ({ user, input }) => {
    const isReviewed = input.isReviewed && user.role === "therapist";
    const connections = await Promise.all(
      input.connectionIds.map((id) => requireOwnConnection(user, id)),
    );
    await Promise.all(
      connections.map(({ ref }) => updateSummary(ref, { isReviewed })),
    );
    return {};
  },
);
