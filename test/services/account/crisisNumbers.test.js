import { createClient } from "../../support/account/accounts.js";
import {
  readDocument,
  updateDocument,
} from "../../support/firebase/adminFirestore.js";
import { startServices } from "../../support/app/appServices.js";
import { waitUntil } from "../../support/common/waitUntil.js";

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

  test("is kept beside the account's own, for the user to choose", async () => {
    const client = await createClient();
    await updateDocument(`users/${client.id}`, { gpPhone: "010 000 0000" });

    const { account, deviceSettings } = await enterNumberAndSignIn(client);

    const { profile } = account.store.getState().userServices;
    expect(profile.getProfile().gpPhone).toBe("010 000 0000");
    expect(deviceSettings.getValues().gpPhone).toBe(GP_PHONE);
  });

  test("is not left for the next user of the device", async () => {
    const services = await enterNumberAndSignIn(await createClient());

    await services.account.signOut();

    expect(services.deviceSettings.getValues().gpPhone).toBeNull();
  });
});

test("a language and country that only the device holds reach the profile at launch", async () => {
  const { device, deviceSettings, close } = await startServices({
    account: await createClient(),
  });
  await deviceSettings.update({ language: "nl", crisisCountry: "BE" });
  await close();

  const { userServices } = await startServices({ device });

  expect(userServices.profile.getProfile()).toMatchObject({
    appLanguage: "nl",
    crisisCountry: "BE",
  });
});
