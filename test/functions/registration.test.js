import { clientFormSchema } from "#domain/account/account";

import { buildUserDocument } from "../../dev/seed/documents.js";
import { readData } from "./support/database.js";
import {
  auth,
  callFunction,
  expectRefusal,
  getOutcome,
  repeatCall,
} from "./support/functions.js";
import {
  addInstitution,
  createAuthAccount,
  registerClient,
} from "./support/users.js";

function registerAsClient(account, displayName = "Robin") {
  return callFunction(account, "registerClient", { displayName });
}

function registerAsTherapist(account, institutionCode) {
  return callFunction(account, "registerTherapist", {
    displayName: "Sam Vos",
    institutionCode,
  });
}

async function expectRole(account, role) {
  expect((await readData(`users/${account.id}`))?.role).toBe(role);
  expect((await auth.getUser(account.id)).customClaims?.role).toBe(role);
}

describe("registerClient", () => {
  test("sets the role claim", async () => {
    const account = await createAuthAccount();

    await registerAsClient(account);

    await expectRole(account, "client");
  });

  test("creates the user document", async () => {
    const account = await createAuthAccount();

    await registerAsClient(account, "  Robin ");

    expect(await readData(`users/${account.id}`)).toEqual({
      ...buildUserDocument({
        ...account,
        role: "client",
        displayName: "Robin",
      }),
      createdAt: expect.anything(),
    });
  });

  test("completes a registration that was interrupted before the claim", async () => {
    const client = await registerClient();
    await auth.setCustomUserClaims(client.id, {});

    await registerAsClient(client);

    await expectRole(client, "client");
  });

  test.each([
    ["only spaces", "   "],
    ["81 letters", "a".repeat(81)],
    ["82 UTF-16 units", "🌊".repeat(41)],
  ])("refuses a name of %s", async (_, displayName) => {
    const account = await createAuthAccount();

    await expectRefusal(
      registerAsClient(account, displayName),
      "invalid-input",
    );
  });

  test("refuses an unverified address", async () => {
    const account = await createAuthAccount();

    await expectRefusal(
      registerAsClient({ ...account, claims: { email_verified: false } }),
      "unauthenticated",
    );
  });

  test("refuses the token of a deleted Auth account", async () => {
    const account = await createAuthAccount();
    await auth.deleteUser(account.id);

    await expectRefusal(registerAsClient(account), "unauthenticated");
  });
});

describe("registerTherapist", () => {
  test("accepts a code in lower case with dashes", async () => {
    const account = await createAuthAccount();
    const institution = await addInstitution();
    const typedCode = institution.therapistCode
      .toLowerCase()
      .match(/.{4}/g)
      .join("-");

    await registerAsTherapist(account, ` ${typedCode} `);

    await expectRole(account, "therapist");
    expect(await readData(`therapistProfiles/${account.id}`)).toEqual({
      userId: account.id,
      institutionId: institution.id,
      availabilityNote: "",
      deactivatedAt: null,
    });
  });

  test("gives no role for a wrong code", async () => {
    const account = await createAuthAccount();

    await expectRefusal(
      registerAsTherapist(account, "WRONG"),
      "invalid-institution-code",
    );

    await expectRole(account, undefined);
  });

  test("leaves a client's role unchanged", async () => {
    const client = await registerClient();
    const { therapistCode } = await addInstitution();

    await expectRefusal(
      registerAsTherapist(client, therapistCode),
      "already-registered",
    );

    await expectRole(client, "client");
  });

  test("refuses the right code after ten wrong ones", async () => {
    const account = await createAuthAccount();
    const { therapistCode } = await addInstitution();

    await repeatCall(10, () => registerAsTherapist(account, "WRONG"));

    await expectRefusal(
      registerAsTherapist(account, therapistCode),
      "rate-limited",
    );
  });
});

test.each([
  ["a zero-width space", "\u200b", false],
  ["fillers and joiners", "\u3164 \u2060\u2800\ufe0f", false],
  ["one Han character", "李", true],
  ["letters with a non-joiner", "علی\u200cرضا", true],
  ["an emoji", "🌊", true],
])(
  "the form and the server agree on a name of %s",
  async (_, displayName, isValid) => {
    expect(clientFormSchema.safeParse({ displayName }).success).toBe(isValid);
    expect(await getOutcome(registerClient({ displayName }))).toBe(
      isValid ? "ok" : "invalid-input",
    );
  },
);

test.each([
  ["sam@clinic.example", "ok"],
  ["sam@other-clinic.example", "email-domain-not-allowed"],
  ["sam@mail.clinic.example", "email-domain-not-allowed"],
  ["clinic.example@example.org", "email-domain-not-allowed"],
])(
  "registering %s at clinic.example gives %s",
  async (email, expectedOutcome) => {
    const institution = await addInstitution({
      emailDomains: ["clinic.example"],
    });

    const registration = callFunction(
      await createAuthAccount(email),
      "registerTherapist",
      {
        displayName: "Sam Vos",
        institutionCode: institution.therapistCode,
      },
    );

    expect(await getOutcome(registration)).toBe(expectedOutcome);
  },
);
