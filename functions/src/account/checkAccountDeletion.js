import { z } from "zod";

import { definePublicCallable } from "../callables/defineCallable.js";
import { documentIdSchema } from "../callables/schemas.js";
import { getAccountTombstoneRef } from "./deletedAccounts.js";

/**
 * Returns `{ isDeleted }`, also to a signed-out caller. It takes the random
 * `userId`, never an address, and returns false for both an existing and an
 * unknown account, which prevents account enumeration.
 */
export const checkAccountDeletion = definePublicCallable(
  { schema: z.object({ userId: documentIdSchema }) },
  async ({ input }) => ({
    isDeleted: (await getAccountTombstoneRef(input.userId).get()).exists,
  }),
);
