import { defineUserCallable } from "../callables/defineCallable.js";
import { deleteAccount } from "./deleteAccount.js";
import { assertRecentSignIn } from "./signInTime.js";

export const requestAccountDeletion = defineUserCallable(
  {},
  async ({ user, auth }) => {
    assertRecentSignIn(auth);
    await deleteAccount(user, { actorId: user.id });
    return {};
  },
);
