import { redeemInvite } from "#services/consent/redeemInvite";

import { createConnectivitySwitch } from "../../fakes/connectivitySwitch.js";
import { createTherapist } from "../../support/account/accounts.js";
import {
  readConnectionStatus,
  writeInvite,
} from "../../support/connections/connections.js";
import { createSignedInClient } from "../../support/firebase/firebaseClient.js";
import {
  createOneDevice,
  editRecord,
  readRegistrations,
  syncInOrder,
} from "../sync/support/devices.js";
import { createFirestoreServer } from "../sync/support/firestoreServer.js";
import { buildRegistration } from "../sync/support/records.js";

/** Returns a client whose sync is offline, and has yet to push a change to private. */
async function createPendingUnshare() {
  const { server, client, phone } = await createOneDevice(
    createFirestoreServer,
    ["registrations", "safetyPlanItems"],
  );
  const { id } = await phone.registrations.save(buildRegistration(client));
  await syncInOrder(phone);
  const services = {
    ...(await createSignedInClient(client)),
    connectivity: createConnectivitySwitch(),
    collections: phone.sync.collections,
    sync: phone.sync,
    profile: { getProfile: () => ({ activeTherapistId: null }) },
  };
  await editRecord(phone.registrations, id, { isPrivate: true });
  const invite = await writeInvite(await createTherapist());
  return { server, phone, services, invite };
}

test("does not connect while a change to private cannot be pushed", async () => {
  const { services, invite } = await createPendingUnshare();

  await expect(redeemInvite(services, invite.inviteCode)).rejects.toMatchObject(
    { reason: "unshare-pending" },
  );

  expect(await readConnectionStatus(invite.id)).toBe("pending");
});

test("connects once a change to private is pushed", async () => {
  const { server, phone, services, invite } = await createPendingUnshare();
  phone.setOnline(true);

  await redeemInvite(services, invite.inviteCode);

  expect(await readRegistrations(server)).toMatchObject([{ isPrivate: true }]);
  expect(await readConnectionStatus(invite.id)).toBe("active");
});
