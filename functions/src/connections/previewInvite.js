import { assertCanRedeem, defineInviteCodeCallable } from "./invites.js";

export const previewInvite = defineInviteCodeCallable(
  ({ user, connection }) => {
    assertCanRedeem(user, connection);
    const { therapistName, therapistEmail, institutionName } = connection;
    return { therapistName, therapistEmail, institutionName };
  },
);
