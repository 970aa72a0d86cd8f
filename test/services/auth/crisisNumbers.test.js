import { createClient } from "../../support/accounts.js";
import { readDocument, updateDocument } from "../../support/adminFirestore.js";
import { startServices } from "../../support/appServices.js";
import { waitUntil } from "../../support/waitUntil.js";

const GP_PHONE = "020 123 4567";

async function enterNumberAndSignIn(client) {
  const services = await startServices({});
  await services.deviceSettings.update({ gpPhone: GP_PHONE });
  await services.account.runTransition(() =>
    services.credentials.signInWithPassword(client),
  );
  return services;
}

describe("a number that was entered before the sign-in", () => {
  test("syncs to the account", async () => {
    const client = await createClient();

    await enterNumberAndSignIn(client);

    await waitUntil(async () =>
      expect((await readDocument(`users/${client.id}`)).gpPhone).toBe(GP_PHONE),
    );
  });

  test("does not replace the account's own", async () => {
    const client = await createClient();
    await updateDocument(`users/${client.id}`, { gpPhone: "010 000 0000" });

    const { account } = await enterNumberAndSignIn(client);

    const { profile } = account.store.getState().userServices;
    expect(profile.getProfile().gpPhone).toBe("010 000 0000");
  });

  test("is not left for the next user of the device", async () => {
    const services = await enterNumberAndSignIn(await createClient());

    await services.account.signOut();

    expect(services.deviceSettings.getValues().gpPhone).toBeNull();
  });
});
