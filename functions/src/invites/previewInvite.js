import { getFirestore } from "firebase-admin/firestore";

import { assertCanRedeem, defineInviteCodeCallable } from "./invites.js";

export const previewInvite = defineInviteCodeCallable(
  {},
  async ({ user, connection }) => {
    const therapist = await getFirestore()
      .doc(`users/${connection.therapistId}`)
      .get();
    assertCanRedeem({ client: user, connection, therapist: therapist.data() });
    const { therapistName, therapistEmail, institutionName } = connection;
    return { therapistName, therapistEmail, institutionName };
  },
);
