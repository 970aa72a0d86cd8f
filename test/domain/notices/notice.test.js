import { readFileSync } from "node:fs";

import {
  deriveLegacyNotices,
  listVisibleNotices,
  NOTICE_KINDS,
} from "#domain/notices/notice";

const getInstant = (day) => `2027-02-0${day}T00:00:00.000Z`;

test("every kind has a text", () => {
  const { kinds } = JSON.parse(
    readFileSync("src/locales/en/notices.json", "utf8"),
  );

  expect(Object.keys(kinds).sort()).toEqual(Object.keys(NOTICE_KINDS).sort());
});

test("sorts by kind and then by age, without dismissed and unknown notices", () => {
  const notices = [
    "sessionCancelled",
    "taskAssigned",
    "taskAssigned",
    "sessionMoved",
    "addedLater",
  ].map((kind, index) => ({
    kind,
    versionId: index,
    createdAt: getInstant(index + 1),
  }));

  expect(
    listVisibleNotices(notices, [3]).map(({ versionId }) => versionId),
  ).toEqual([0, 2, 1]);
});

describe("the endings of release 1.0.0", () => {
  const ending = {
    id: "connection",
    clientId: "client",
    status: "ended",
    endedBy: "client",
    endedAt: getInstant(2),
  };

  test.each([null, getInstant(1)])(
    "show with dismissedUntil %j",
    (dismissedUntil) => {
      expect(deriveLegacyNotices([ending], dismissedUntil)).toMatchObject([
        { kind: "clientDisconnected", connectionId: "connection" },
      ]);
    },
  );

  test.each([
    ["a dismissed one", [ending], ending.endedAt],
    ["the therapist's own", [{ ...ending, endedBy: "therapist" }], null],
    ["one with a stored notice", [{ ...ending, hasEndingNotice: true }], null],
    [
      "a client who reconnected",
      [
        ending,
        { clientId: "client", status: "active", connectedAt: getInstant(3) },
      ],
      null,
    ],
  ])("exclude %s", (_name, connections, dismissedUntil) => {
    expect(deriveLegacyNotices(connections, dismissedUntil)).toEqual([]);
  });
});
