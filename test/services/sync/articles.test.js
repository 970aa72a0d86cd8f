import { doc, runTransaction } from "firebase/firestore/lite";

import { createId } from "#domain/common/ids";

import { adminFirestore } from "../../support/firebase/adminFirestore.js";
import { waitForIdleChannels } from "../../support/firebase/channelRequests.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { createOneDevice } from "./support/devices.js";
import { createFirestoreServer } from "./support/firestoreServer.js";

// All tests share the library, and a tombstone shows in none of them.
function writeArticleTombstone(id) {
  const counterRef = doc(adminFirestore, "syncCounters/articles");
  return runTransaction(adminFirestore, async (transaction) => {
    const counter = await transaction.get(counterRef);
    const revision = (counter.data()?.revision ?? 0) + 1;
    transaction.set(doc(adminFirestore, "articles", id), {
      id,
      revision,
      isDeleted: true,
    });
    transaction.set(counterRef, { revision });
  });
}

test("follows the top-level counter and collection of articles", async () => {
  const { phone } = await createOneDevice(createFirestoreServer, ["articles"]);
  phone.setOnline(true);
  await phone.sync.syncNow();
  await waitForIdleChannels();
  const id = createId();

  await writeArticleTombstone(id);

  await waitUntil(() =>
    expect(phone.articles.getStoredRecord(id)).toMatchObject({
      isDeleted: true,
      syncState: "synced",
    }),
  );
});
