import { redeemInvite } from "#services/connections/redeemInvite";
import { saveRegistration } from "#services/journal/registrationWrites";
import { createPersistedValues } from "#services/storage/createPersistedValues";

import { createConnectivitySwitch } from "../../fakes/connectivitySwitch.js";
import { createTherapist } from "../../support/accounts.js";
import {
  readConnectionStatus,
  writeInvite,
} from "../../support/connections.js";
import { createSignedInClient } from "../../support/firebaseClient.js";
import {
  createDevicesWithRegistration,
  readRegistrations,
} from "../sync/support/devices.js";

/** Returns a client whose sync is offline, and has yet to push a change to private. */
async function createPendingUnshare() {
  const { client, phone, id } = await createDevicesWithRegistration();
  const settings = createPersistedValues({
    storage: phone.storage,
    key: "settings",
    defaultValues: { lastSharedRevisions: {} },
  });
  await settings.load();
  const services = {
    ...(await createSignedInClient(client)),
    connectivity: createConnectivitySwitch(),
    collections: phone.sync.collections,
    sync: phone.sync,
    settings,
  };
  await saveRegistration(services, {
    ...phone.registrations.getRecord(id),
    isPrivate: true,
  });
  const invite = await writeInvite(await createTherapist());
  return { client, phone, services, invite };
}

test("does not connect while a change to private cannot be pushed", async () => {
  const { services, invite } = await createPendingUnshare();

  await expect(redeemInvite(services, invite.inviteCode)).rejects.toMatchObject(
    { reason: "unshare-pending" },
  );

  expect(await readConnectionStatus(invite.id)).toBe("pending");
});

test("connects once a change to private is pushed", async () => {
  const { client, phone, services, invite } = await createPendingUnshare();
  phone.setOnline(true);

  await redeemInvite(services, invite.inviteCode);

  expect(await readRegistrations(client)).toMatchObject([{ isPrivate: true }]);
  expect(await readConnectionStatus(invite.id)).toBe("active");
});
