import { AbortError } from "es-toolkit";

import { getErrorReason } from "#domain/common/errors";

import { createClient, createEmail } from "../../support/account/accounts.js";
import {
  interceptCallable,
  listStoredKeys,
  startServices,
} from "../../support/app/appServices.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { waitForSignInCode } from "../../support/firebase/mailInbox.js";

let client;

beforeEach(async () => {
  client = await createClient();
});

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/** Holds every request for `name` until `release()`. `arrival` resolves at the first. */
function holdRequests(name) {
  const arrival = createDeferred();
  const gate = createDeferred();
  const responses = [];
  interceptCallable(name, (sendRequest) => {
    arrival.resolve();
    responses.push(gate.promise.then(sendRequest));
    return responses.at(-1);
  });
  function release() {
    gate.resolve();
    return Promise.allSettled(responses);
  }
  addTeardown(release);
  return { arrival: arrival.promise, release };
}

function runOperation({ account, credentials }, operationName, input) {
  return account
    .runTransition((signal) => credentials[operationName](input, signal))
    .catch((error) => error);
}

test.each([
  ["signInWithPassword", "accounts:signInWithPassword", () => client],
  [
    "createAccount",
    "accounts:signUp",
    () => ({ ...client, email: createEmail() }),
  ],
  [
    "signInWithCode",
    "accounts:signInWithCustomToken",
    async ({ credentials }) => {
      await credentials.requestCode({ email: client.email });
      return { ...client, code: await waitForSignInCode(client.email) };
    },
  ],
])(
  "%s fails at its deadline if %s does not answer",
  async (operationName, endpoint, createInput) => {
    const services = await startServices({});
    const input = await createInput(services);
    holdRequests(endpoint);
    services.adapters.timeouts.requestMs = 20;

    const error = await runOperation(services, operationName, input);

    expect(getErrorReason(error)).toBe("unreachable");
  },
);

test("an unanswered token refresh ends in an account error", async () => {
  const { account, adapters, credentials } = await startServices({});

  await account.runTransition(async () => {
    await credentials.signInWithPassword(client);
    holdRequests("token");
    adapters.timeouts.requestMs = 20;
  });

  expect(account.store.getState().status).toBe("accountError");
});

test("an unanswered reauthentication fails at its deadline", async () => {
  const { adapters, security } = await startServices({ account: client });
  holdRequests("accounts:signInWithPassword");
  adapters.timeouts.requestMs = 20;

  await expect(
    security.deleteAccount({ currentPassword: client.password }),
  ).rejects.toMatchObject({ code: "deadline-exceeded" });
});

test.each([
  ["signOutOtherDevices", "revokeTokens"],
  ["setPassword", "accounts:signInWithPassword"],
  ["deleteAccount", "requestAccountDeletion"],
])(
  "sign-out does not wait while %s waits for %s",
  async (operationName, endpoint) => {
    const { account, adapters, security } = await startServices({
      account: client,
    });
    const { arrival } = holdRequests(endpoint);
    const outcome = security[operationName]({
      currentPassword: client.password,
    }).catch((error) => error);
    await arrival;

    await account.signOut();

    expect(await outcome).toBeInstanceOf(AbortError);
    expect(account.store.getState().status).toBe("signedOut");
    expect(listStoredKeys(adapters, client)).toEqual([]);
  },
);

test("a sign-in that is answered after a sign-out does not open the account", async () => {
  const services = await startServices({});
  const { arrival, release } = holdRequests("accounts:signInWithPassword");
  runOperation(services, "signInWithPassword", client);
  await arrival;
  await services.account.signOut();
  const authUserIds = [];
  addTeardown(
    services.firebase.auth.onAuthStateChanged((user) =>
      authUserIds.push(user?.uid ?? null),
    ),
  );

  await release();

  await waitUntil(() => expect(authUserIds).toEqual([null, client.id, null]));
  expect(services.account.store.getState().status).toBe("signedOut");
});

test("sign-out does not wait for Auth to reload its user at launch", async () => {
  const first = await startServices({ account: client });
  await first.close();
  const { arrival, release } = holdRequests("accounts:lookup");
  const { account, adapters, firebase } = await startServices({
    device: first.device,
  });
  await arrival;

  await account.signOut();

  expect(listStoredKeys(adapters, client)).toEqual([]);
  expect(adapters.keyValueStorage.values.has("device:currentUser")).toBe(true);
  await release();
  await waitUntil(() =>
    expect(adapters.keyValueStorage.values.has("device:currentUser")).toBe(
      false,
    ),
  );
  expect(firebase.auth.currentUser).toBeNull();
  expect(account.store.getState().status).toBe("signedOut");
});
