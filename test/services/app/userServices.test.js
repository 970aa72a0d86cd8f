import { intersection, isNil, noop, pickBy } from "es-toolkit";

import { createUserSession } from "#services/app/createUserSession";

import { createTestDevice } from "../../support/app/testDevice.js";
import { createTestFirebaseClient } from "../../support/firebase/firebaseClient.js";

const LIFECYCLE_METHODS = [
  "start",
  "stop",
  "dispose",
  "destroy",
  "removeSyncedData",
  "removeAllData",
];

function createSession(role) {
  const { adapters } = createTestDevice();
  return createUserSession({
    firebase: createTestFirebaseClient(),
    adapters,
    connectivity: adapters.connectivity,
    userId: "user-1",
    role,
    onAccessDenied: noop,
  });
}

test("both roles have the same userServices members", () => {
  expect(Object.keys(createSession("therapist").userServices)).toEqual(
    Object.keys(createSession("client").userServices),
  );
});

test("no member of a therapist's userServices is null", () => {
  expect(pickBy(createSession("therapist").userServices, isNil)).toStrictEqual(
    {},
  );
});

test("screens get no lifecycle method", () => {
  const { clientServices } = createSession("client");

  const names = [clientServices, ...Object.values(clientServices)].flatMap(
    Object.keys,
  );

  expect(intersection(names, LIFECYCLE_METHODS)).toEqual([]);
});
