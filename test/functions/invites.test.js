import { DAY_MS } from "../../functions/src/config/durations.js";
import { createEmail } from "../support/accounts.js";
import { waitForMail } from "../support/mailInbox.js";
import { readData } from "./support/database.js";
import {
  callFunction,
  expectRefusal,
  firestore,
  functions,
  getOutcome,
} from "./support/functions.js";
import { setClock } from "./support/overrides.js";
import {
  createConnection,
  createInvite,
  registerClient,
  registerTherapist,
} from "./support/users.js";

async function readStatus({ connectionId }) {
  return (await readData(`connections/${connectionId}`))?.status ?? "deleted";
}

describe("createInvite", () => {
  test("returns eight characters without look-alikes", async () => {
    const therapist = await registerTherapist();

    expect(
      await callFunction(therapist, "createInvite", { email: null }),
    ).toEqual({
      inviteCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
      mailStatus: "none",
    });
  });

  test("mails the code in the therapist's language", async () => {
    const therapist = await registerTherapist({ language: "nl" });
    const email = createEmail();

    const { inviteCode, mailStatus } = await callFunction(
      therapist,
      "createInvite",
      { email },
    );

    const { text } = await waitForMail(email);
    expect(mailStatus).toBe("sent");
    expect(text).toContain("Sam Vos (Harbour Clinic) nodigt je uit");
    expect(text).toContain(inviteCode);
  });

  test("returns a working code when the mail fails", async () => {
    const therapist = await registerTherapist();
    const client = await registerClient();

    const { inviteCode, mailStatus } = await callFunction(
      therapist,
      "createInvite",
      { email: createEmail("undeliverable") },
    );

    expect(mailStatus).toBe("failed");
    expect(
      await getOutcome(callFunction(client, "redeemInvite", { inviteCode })),
    ).toBe("ok");
  });

  test("refuses a deactivated therapist", async () => {
    const therapist = await registerTherapist();
    await firestore
      .doc(`therapistProfiles/${therapist.id}`)
      .update({ deactivatedAt: new Date() });

    await expectRefusal(
      callFunction(therapist, "createInvite"),
      "therapist-deactivated",
    );
  });
});

describe("revokeInvite", () => {
  function revokeInvite({ therapist, connectionId }) {
    return callFunction(therapist, "revokeInvite", { connectionId });
  }

  test("deletes the invite", async () => {
    const invite = await createInvite();

    await revokeInvite(invite);

    expect(await readStatus(invite)).toBe("deleted");
  });

  test("leaves another therapist's invite", async () => {
    const invite = await createInvite();
    const therapist = await registerTherapist();

    await expectRefusal(revokeInvite({ ...invite, therapist }), "not-found");

    expect(await readStatus(invite)).toBe("pending");
  });

  test("leaves an invite that was redeemed", async () => {
    const connection = await createConnection();

    await expectRefusal(revokeInvite(connection), "not-found");

    expect(await readStatus(connection)).toBe("active");
  });
});

describe("deleteExpiredInvites", () => {
  test.each([
    ["an invite", 6, "pending", createInvite],
    ["an invite", 8, "deleted", createInvite],
    ["a redeemed invite", 8, "active", createConnection],
  ])("%s of %i days old is %s", async (_, dayCount, expected, create) => {
    const connection = await create();
    setClock(Date.now() + dayCount * DAY_MS);

    await functions.deleteExpiredInvites.run();

    expect(await readStatus(connection)).toBe(expected);
  });
});
