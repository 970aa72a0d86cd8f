import { DAY_MS, MINUTE_MS } from "../../functions/src/config/durations.js";
import { createEmail } from "../support/account/accounts.js";
import { waitForMail } from "../support/firebase/mailInbox.js";
import { ageDocument, readData } from "./support/database.js";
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
import { registerTherapist } from "./support/users.js";

async function readStatus({ connectionId }) {
  return (await readData(`connections/${connectionId}`))?.status ?? "deleted";
}

describe("createInvite", () => {
  test("returns eight characters without look-alikes", async () => {
    const therapist = await seedTherapist();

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
    const therapist = await seedTherapist();
    const client = await seedClient();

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
    const therapist = await seedTherapist();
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
    const invite = await seedInvite();

    await revokeInvite(invite);

    expect(await readStatus(invite)).toBe("deleted");
  });

  test("leaves another therapist's invite", async () => {
    const invite = await seedInvite();
    const therapist = await seedTherapist();

    await expectRefusal(revokeInvite({ ...invite, therapist }), "not-found");

    expect(await readStatus(invite)).toBe("pending");
  });

  test("leaves an invite that was redeemed", async () => {
    const connection = await seedConnection();

    await expectRefusal(revokeInvite(connection), "not-found");

    expect(await readStatus(connection)).toBe("active");
  });
});

describe("an invite's expiry", () => {
  let inviteCode;
  let connectionId;

  beforeEach(async () => {
    ({ inviteCode } = await callFunction(
      await seedTherapist(),
      "createInvite",
    ));
    const { docs } = await firestore
      .collection("connections")
      .where("inviteCode", "==", inviteCode)
      .get();
    connectionId = docs[0].id;
  });

  const ageInvite = (ageMs) =>
    ageDocument(`connections/${connectionId}`, ageMs);

  test.each([
    ["previewInvite", -1, "ok"],
    ["previewInvite", 1, "invalid-invite"],
    ["redeemInvite", -1, "ok"],
    ["redeemInvite", 1, "invalid-invite"],
  ])("%s at 7 days and %i minute gives %s", async (name, minutes, expected) => {
    const client = await seedClient();

    await ageInvite(7 * DAY_MS + minutes * MINUTE_MS);

    expect(await getOutcome(callFunction(client, name, { inviteCode }))).toBe(
      expected,
    );
  });

  test.each([
    [6, "pending"],
    [8, "deleted"],
  ])(
    "after %i days, deleteExpiredInvites leaves it %s",
    async (dayCount, expected) => {
      await ageInvite(dayCount * DAY_MS);

      await functions.deleteExpiredInvites.run();

      expect(await readStatus({ connectionId })).toBe(expected);
    },
  );

  test("deleteExpiredInvites keeps a redeemed one", async () => {
    await callFunction(await seedClient(), "redeemInvite", { inviteCode });
    await ageInvite(8 * DAY_MS);

    await functions.deleteExpiredInvites.run();

    expect(await readStatus({ connectionId })).toBe("active");
  });
});
