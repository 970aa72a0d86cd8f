import { createConnectionsQuery } from "#services/connections/connectionQueries";

import {
  createConnectedUsers,
  TEST_PASSWORD,
} from "../../support/account/accounts.js";
import { generateAuthenticatorCode } from "../../support/account/authenticator.js";
import { startServices } from "../../support/app/appServices.js";
import { failOnce } from "../../support/app/failOnce.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  readCollection,
  readDocument,
  updateDocument,
} from "../../support/firebase/adminFirestore.js";

const NEW_PASSWORD = "a brand new password";

async function startTherapist() {
  const { therapist, connectionId } = await createConnectedUsers();
  const services = await startServices({ account: therapist });
  const { liveQueries, queryClient, restriction } = services.userServices;
  const connectionsQuery = createConnectionsQuery(services.userServices);
  const getConnections = () =>
    queryClient.getQueryData(connectionsQuery.queryKey)?.value;
  const waitForConnections = () =>
    waitUntil(() => expect(getConnections()).toHaveLength(1));

  async function restrictUser(changes) {
    await updateDocument(`users/${therapist.id}`, changes);
    await waitUntil(() => expect(restriction.store.getState()).not.toBeNull());
  }

  liveQueries.observeQuery(connectionsQuery);
  await waitForConnections();
  return {
    ...services,
    therapist,
    connectionId,
    getConnections,
    waitForConnections,
    restrictUser,
  };
}

async function startEnrolledTherapist() {
  const services = await startTherapist();
  const { restriction } = services.userServices;
  await services.restrictUser({ isSecondFactorRequired: true });
  const { secret, enrolmentToken } = await restriction.fetchEnrolment();
  const usedCode = generateAuthenticatorCode(secret);
  await services.security.passSecondFactor({
    authenticatorCode: usedCode,
    enrolmentToken,
  });
  await services.waitForConnections();
  return { ...services, restriction, secret, usedCode };
}

test("a suspension drops clients' data from the device", async () => {
  const services = await startTherapist();
  const { fileSystem } = services.device.adapters;
  await fileSystem.createFile(fileSystem.getCacheUri("attachment.pdf"));

  await services.restrictUser({ suspendedAt: new Date() });

  expect(services.getConnections()).toBeUndefined();
  expect(fileSystem.listUris()).toEqual([]);
});

test("a message queued during a suspension is sent when it ends", async () => {
  const services = await startTherapist();
  const { therapist, connectionId, userServices } = services;
  await services.restrictUser({ suspendedAt: new Date() });
  await userServices.outbox.enqueue({ connectionId, body: "Hello" });

  await updateDocument(`users/${therapist.id}`, { suspendedAt: null });

  await services.waitForConnections();
  await waitUntil(async () =>
    expect(
      await readCollection(`connections/${connectionId}/messages`),
    ).toHaveLength(1),
  );
});

test("a password change needs an unused authenticator code, and then keeps access", async () => {
  const { security, restriction, secret, usedCode, ...services } =
    await startEnrolledTherapist();
  const setPassword = (authenticatorCode) =>
    security.setPassword({
      currentPassword: TEST_PASSWORD,
      newPassword: NEW_PASSWORD,
      authenticatorCode,
    });

  await expect(setPassword(usedCode)).rejects.toMatchObject({
    details: { reason: "invalid-authenticator-code" },
  });
  expect(restriction.store.getState()).toBe("secondFactor");

  await setPassword(generateAuthenticatorCode(secret, 1));
  expect(restriction.store.getState()).toBeNull();
  await services.waitForConnections();
});

test("a password change whose reply is lost succeeds, and then asks for the second factor", async () => {
  const { account, security, restriction, secret } =
    await startEnrolledTherapist();
  failOnce("changePassword", (sendRequest) => sendRequest());

  await security.setPassword({
    currentPassword: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
    authenticatorCode: generateAuthenticatorCode(secret, 1),
  });

  expect(account.store.getState().status).toBe("signedIn");
  expect(restriction.store.getState()).toBe("secondFactor");
});

test("an account deletion needs an unused authenticator code", async () => {
  const { account, security, secret, usedCode, connectionId } =
    await startEnrolledTherapist();
  const deleteAccount = (authenticatorCode) =>
    security.deleteAccount({
      currentPassword: TEST_PASSWORD,
      authenticatorCode,
    });
  const readConnection = () => readDocument(`connections/${connectionId}`);

  await expect(deleteAccount(usedCode)).rejects.toMatchObject({
    details: { reason: "invalid-authenticator-code" },
  });
  expect(await readConnection()).toMatchObject({ status: "active" });

  await deleteAccount(generateAuthenticatorCode(secret, 1));
  expect(account.store.getState().status).toBe("signedOut");
  expect(await readConnection()).toMatchObject({ status: "ended" });
});
