import { difference } from "es-toolkit";

import {
  callFunction,
  expectRefusal,
  firestore,
  functions,
  getOutcome,
} from "./support/functions.js";
import {
  seedClient,
  seedConnection,
  seedInvite,
  seedTherapist,
} from "./support/seededUsers.js";
import { addInstitution, registerTherapist } from "./support/users.js";

// These return nothing about a client. Every other callable is tested.
const SIGN_IN_CALLABLES = [
  "checkAccountDeletion",
  "registerClient",
  "registerTherapist",
  "requestSignInCode",
  "verifySignInCode",
];
const SECOND_FACTOR_CALLABLES = ["enrolSecondFactor", "verifySecondFactor"];
const CALLABLES = difference(
  Object.keys(functions).filter(
    (name) => functions[name].__endpoint.callableTrigger,
  ),
  SIGN_IN_CALLABLES,
);

function updateUser({ id }, changes) {
  return firestore.doc(`users/${id}`).update(changes);
}

describe.each([
  ["account-suspended", { suspendedAt: new Date() }, CALLABLES],
  [
    "second-factor-required",
    { isSecondFactorRequired: true },
    difference(CALLABLES, SECOND_FACTOR_CALLABLES),
  ],
])("%s", (expectedReason, userChanges, names) => {
  let therapist;

  beforeAll(async () => {
    therapist = await seedTherapist(userChanges);
  });

  test.each(names)("is the answer of %s", async (name) => {
    const input = { newPassword: "a brand new password" };

    await expectRefusal(callFunction(therapist, name, input), expectedReason);
  });
});

test.each(["previewInvite", "redeemInvite"])(
  "%s refuses an invite only while its therapist is suspended",
  async (name) => {
    const client = await seedClient();
    const { therapist, inviteCode } = await seedInvite();

    await updateUser(therapist, { suspendedAt: new Date() });
    await expectRefusal(
      callFunction(client, name, { inviteCode }),
      "invalid-invite",
    );

    await updateUser(therapist, { suspendedAt: null });
    expect(await getOutcome(callFunction(client, name, { inviteCode }))).toBe(
      "ok",
    );
  },
);

test("a client can disconnect from a suspended therapist", async () => {
  const { client, therapist, connectionId } = await seedConnection();
  await updateUser(therapist, { suspendedAt: new Date() });

  expect(
    await getOutcome(callFunction(client, "endConnection", { connectionId })),
  ).toBe("ok");
});

describe("handleInstitutionChange", () => {
  let institutionRef;
  let therapist;

  beforeEach(async () => {
    const { id, therapistCode } = await addInstitution();
    institutionRef = firestore.doc(`institutions/${id}`);
    therapist = await registerTherapist({ institutionCode: therapistCode });
  });

  /** Returns the event that the change causes. */
  async function setRequirement(isSecondFactorRequired) {
    const before = await institutionRef.get();
    await institutionRef.update({ isSecondFactorRequired });
    return {
      params: { institutionId: institutionRef.id },
      data: { before, after: await institutionRef.get() },
    };
  }

  const handleEvent = (event) => functions.handleInstitutionChange.run(event);
  const createInvite = () => callFunction(therapist, "createInvite");

  test("setting isSecondFactorRequired restricts an existing therapist", async () => {
    await handleEvent(await setRequirement(true));

    await expectRefusal(createInvite(), "second-factor-required");
  });

  test("clearing isSecondFactorRequired lifts the restriction", async () => {
    await handleEvent(await setRequirement(true));

    await handleEvent(await setRequirement(false));

    expect(await getOutcome(createInvite())).toBe("ok");
  });

  test("an outdated event does not lift the restriction", async () => {
    await setRequirement(true);
    const outdatedEvent = await setRequirement(false);
    await handleEvent(await setRequirement(true));

    await handleEvent(outdatedEvent);

    await expectRefusal(createInvite(), "second-factor-required");
  });
});
