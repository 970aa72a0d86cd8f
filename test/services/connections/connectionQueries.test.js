import { createConnectionsQuery } from "#services/connections/connectionQueries";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { createCoreAdapters } from "../../support/app/testDevice.js";
import { updateDocument } from "../../support/firebase/adminFirestore.js";
import { getInstantDaysAgo } from "../../support/connections/connections.js";
import { createSignedInClient } from "../../support/firebase/firebaseClient.js";
import { addTeardown } from "../../support/common/teardowns.js";

test.each([
  { role: "therapist", dayCount: 89, expectedCount: 1 },
  { role: "therapist", dayCount: 91, expectedCount: 0 },
  { role: "client", dayCount: 91, expectedCount: 1 },
])(
  "a $role reads $expectedCount connections that ended $dayCount days ago",
  async ({ role, dayCount, expectedCount }) => {
    const users = await createConnectedUsers();
    await updateDocument(`connections/${users.connectionId}`, {
      status: "ended",
      endedAt: new Date(getInstantDaysAgo(dayCount)),
    });
    const { firestore } = await createSignedInClient(users[role]);
    const userId = users[role].id;
    const { subscribe } = createConnectionsQuery({
      ...createCoreAdapters(),
      firestore,
      userId,
      role,
    });

    const connections = await new Promise((resolve, reject) => {
      addTeardown(subscribe(resolve, reject));
    });

    expect(connections).toHaveLength(expectedCount);
  },
);
