import { assertVerifiedEmail } from "../callables/caller.js";
import { definePublicCallable } from "../callables/defineCallable.js";
import { newUserSchema, registerUser } from "./registerUser.js";

export const registerClient = definePublicCallable(
  { schema: newUserSchema },
  async ({ input, auth }) => {
    assertVerifiedEmail(auth);
    await registerUser(auth, { ...input, role: "client" });
    return {};
  },
);
