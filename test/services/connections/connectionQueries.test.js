import { createConnectionsQuery } from "#services/connections/connectionQueries";

import { createConnectedUsers } from "../../support/accounts.js";
import { updateDocument } from "../../support/adminFirestore.js";
import { getInstantDaysAgo } from "../../support/connections.js";
import { createSignedInClient } from "../../support/firebaseClient.js";
import { addTeardown } from "../../support/teardowns.js";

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
    const { subscribe } = createConnectionsQuery({ firestore, userId, role });

    const connections = await new Promise((resolve, reject) => {
      addTeardown(subscribe(resolve, reject));
    });

    expect(connections).toHaveLength(expectedCount);
  },
);
