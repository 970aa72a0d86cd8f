import {
  inviteCodeFormSchema,
  inviteFormSchema,
  listOpenInvites,
} from "#domain/invites/invite";

const NOW = "2027-02-10T12:00:00.000Z";

const getIds = (connections) => connections.map(({ id }) => id);

test.each(["abcd-efgh ", "ABCD EFGH", "abcd–efgh", "\u200bABCDEFGH."])(
  "reads %j as ABCDEFGH",
  (inviteCode) => {
    expect(inviteCodeFormSchema.parse({ inviteCode })).toEqual({
      inviteCode: "ABCDEFGH",
    });
  },
);

test.each([
  [" ", "consent:code.required"],
  ["ABCDEFG", "errors:reasons.invalid-invite"],
  ["ABCDEFGHJ", "errors:reasons.invalid-invite"],
])("refuses the code %j", (inviteCode, message) => {
  const { error } = inviteCodeFormSchema.safeParse({ inviteCode });

  expect(error.issues[0].message).toBe(message);
});

test.each([
  [" ", { email: null }],
  [" Noor@Example.org ", { email: "noor@example.org" }],
  ["noor@", undefined],
])("parses the address %j as %j", (email, expected) => {
  expect(inviteFormSchema.safeParse({ email }).data).toEqual(expected);
});

test("an invite is open until it is used or expires", () => {
  const connections = [
    { id: "open", status: "pending", expiresAt: "2027-02-10T12:01:00.000Z" },
    { id: "old", status: "pending", expiresAt: "2027-02-10T11:59:00.000Z" },
    { id: "used", status: "active", expiresAt: "2027-02-10T12:01:00.000Z" },
  ];

  expect(getIds(listOpenInvites(connections, NOW))).toEqual(["open"]);
});
