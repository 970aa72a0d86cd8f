import {
  filterClients,
  sortByClientName,
  sortByLastActivity,
} from "#domain/caseload";
import { findNewEndings, listUndismissedEndings } from "#domain/connection";
import {
  inviteCodeFormSchema,
  inviteFormSchema,
  listOpenInvites,
} from "#domain/invite";

const NOW = "2027-02-10T12:00:00.000Z";

const getIds = (connections) => connections.map(({ id }) => id);

describe("invites", () => {
  test.each(["abcd-efgh ", "ABCD EFGH", "abcd–efgh", "\u200bABCDEFGH."])(
    "reads %j as ABCDEFGH",
    (inviteCode) => {
      expect(inviteCodeFormSchema.parse({ inviteCode })).toEqual({
        inviteCode: "ABCDEFGH",
      });
    },
  );

  test.each([
    [" ", "connections:code.required"],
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
});

describe("caseload", () => {
  const caseload = [
    ["zoe", "Zoë O'Neill"],
    ["emile", "Émile Roux"],
    ["bram", "bram"],
  ].map(([id, clientName]) => ({
    id,
    clientId: id,
    clientName,
    clientEmail: `${id}@example.org`,
  }));

  test.each([
    [" o’neill ZOE ", ["zoe"]],
    ["bram@", ["bram"]],
    ["", ["zoe", "emile", "bram"]],
  ])("the search %j finds %j", (searchText, expectedIds) => {
    expect(getIds(filterClients(caseload, searchText))).toEqual(expectedIds);
  });

  test("sorts names whatever their case and accents", () => {
    const sorted = sortByClientName(caseload, "en");

    expect(getIds(sorted)).toEqual(["bram", "emile", "zoe"]);
  });

  test("clients without activity come last, in their given order", () => {
    const sorted = sortByLastActivity(caseload, { zoe: null, bram: NOW });

    expect(getIds(sorted)).toEqual(["bram", "zoe", "emile"]);
  });
});

describe("endings", () => {
  const endings = [
    ["earlier", "client", "2027-02-01T00:00:00.000Z"],
    ["own", "therapist", "2027-02-02T00:00:00.000Z"],
    ["later", "operator", "2027-02-03T00:00:00.000Z"],
  ].map(([id, endedBy, endedAt]) => ({
    id,
    status: "ended",
    endedBy,
    endedAt,
  }));

  test.each([
    [null, ["later", "earlier"]],
    ["2027-02-01T00:00:00.000Z", ["later"]],
  ])("with dismissedUntil %j, lists %j", (dismissedUntil, expectedIds) => {
    const listed = listUndismissedEndings(endings, dismissedUntil);

    expect(getIds(listed)).toEqual(expectedIds);
  });

  test("a revoked invite and an earlier ending are not new endings", () => {
    const previous = [{ id: "invite", status: "pending" }, ...endings];

    expect(findNewEndings(previous, endings)).toEqual([]);
  });
});
