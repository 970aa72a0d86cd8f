import { createClient } from "../../support/account/accounts.js";
import {
  interceptCallable,
  startServices,
} from "../../support/app/appServices.js";
import { failOnce } from "../../support/app/failOnce.js";
import { waitForSignInCode } from "../../support/firebase/mailInbox.js";

async function receiveCode(credentials, { email }) {
  await credentials.requestCode({ email });
  return waitForSignInCode(email);
}

test("a reset whose reply is lost works again with the same code, once", async () => {
  const client = await createClient();
  const { account, credentials } = await startServices({});
  const code = await receiveCode(credentials, client);
  const resetPassword = () =>
    account.runTransition(() =>
      credentials.resetPassword({
        ...client,
        code,
        password: "a brand new password",
      }),
    );
  failOnce("verifySignInCode", (sendRequest) => sendRequest());
  await expect(resetPassword()).rejects.toMatchObject({
    code: "functions/internal",
  });

  await resetPassword();

  expect(account.store.getState().status).toBe("signedIn");
  await expect(resetPassword()).rejects.toMatchObject({
    details: { reason: "invalid-code" },
  });
});

test("a deletion that fails after the code check works again with the same code", async () => {
  const client = await createClient();
  const { account, credentials, security } = await startServices({
    account: client,
  });
  const code = await receiveCode(credentials, client);
  failOnce("requestAccountDeletion");
  await expect(security.deleteAccount({ code })).rejects.toMatchObject({
    code: "functions/internal",
  });

  await security.deleteAccount({ code });

  expect(account.store.getState().status).toBe("signedOut");
});

describe("a password change", () => {
  async function changePassword() {
    const client = await createClient();
    const { security, userServices } = await startServices({ account: client });
    await security.setPassword({
      currentPassword: client.password,
      newPassword: "a brand new password",
    });
    return userServices;
  }

  test.each([
    ["reply", (sendRequest) => sendRequest()],
    ["first request", undefined],
  ])(
    "whose %s is lost keeps this device signed in",
    async (_, beforeFailure) => {
      failOnce("changePassword", beforeFailure);

      const { callFunction } = await changePassword();

      expect(await callFunction("revokeTokens")).toHaveProperty("customToken");
    },
  );

  test("that never arrives reports the network, not a wrong password", async () => {
    interceptCallable("changePassword", () =>
      Promise.reject(new Error("Network request failed")),
    );

    await expect(changePassword()).rejects.toMatchObject({
      code: "functions/internal",
    });
  });
});
