import { DEFAULT_TIMEOUTS } from "#constants/timeouts";
import { getErrorReason } from "#domain/common/errors";
import { createDocumentUnlessExists } from "#services/firebase/transactions";

import { OFFLINE_ACCOUNTS } from "../../support/app/offlineAccounts.js";
import { seedDevice } from "../../support/app/seedDevice.js";
import { createTestDevice } from "../../support/app/testDevice.js";
import { createOfflineClient } from "../../support/firebase/offlineClient.js";

test("a write fails before its deadline if the token cannot be refreshed", async () => {
  const device = createTestDevice();
  const { connectivity } = device.adapters;
  connectivity.setOnline(false);
  await seedDevice(device, { account: OFFLINE_ACCOUNTS.client });
  connectivity.setOnline(true);
  const firebase = await createOfflineClient(device);
  await firebase.auth.authStateReady();
  const services = {
    firestore: firebase.createFirestore(),
    connectivity,
    timeouts: DEFAULT_TIMEOUTS,
  };

  const write = createDocumentUnlessExists(services, "helpTickets/ticket", {});

  await expect(write).rejects.toHaveProperty(
    "code",
    "auth/network-request-failed",
  );
  expect(await write.catch(getErrorReason)).toBe("offline");
});
