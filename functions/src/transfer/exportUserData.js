import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { readExportPage } from "./readExportPage.js";

// A cursor is a collection name, then the ids of the next record's parents and
// its own, joined by slashes.
const schema = z.object({
  cursor: z
    .string()
    .max(1000)
    .regex(/^\w+(\/[^/]+)*$/)
    .nullish(),
});

export const exportUserData = defineUserCallable(
  { schema, memory: "512MiB", concurrency: 8 },
  ({ user, input }) =>
    readExportPage(user, { cursor: input.cursor, actorId: user.id }),
);
