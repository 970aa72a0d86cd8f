import { range } from "es-toolkit";

import { resolveBookmarkConflict } from "#domain/conflicts/bookmarks";
import { resolveRegistrationConflict } from "#domain/conflicts/registrations";
import { resolveSafetyPlanItemConflict } from "#domain/conflicts/safetyPlanItems";
import { resolveTaskConflict } from "#domain/conflicts/tasks";

const tombstone = { id: "a", isDeleted: true };
const record = { id: "a", isDeleted: false, text: "One" };

describe("resolveRegistrationConflict", () => {
  const local = {
    ...record,
    mood: 5,
    situation: "Work",
    thoughtRecord: null,
    isPrivate: false,
  };

  test.each([
    { text: "Two" },
    { situation: "Home" },
    { thoughtRecord: { evidenceFor: "Two" } },
    { thoughtRecord: { evidenceAgainst: "Two" } },
    { thoughtRecord: { balancedThought: "Two" } },
  ])("keeps a private copy of the displaced %j", (changes) => {
    const remote = { ...local, ...changes };

    expect(resolveRegistrationConflict({ local, remote })).toEqual({
      resolved: local,
      copy: { ...remote, isPrivate: true, conflictOfId: "a" },
    });
  });

  test.each([{ mood: 9 }, { situation: null }, { text: "" }])(
    "makes no copy for %j, which displaces no text",
    (changes) => {
      const remote = { ...local, ...changes };

      expect(resolveRegistrationConflict({ local, remote })).toEqual({
        resolved: local,
        copy: null,
      });
    },
  );
});

describe("resolveSafetyPlanItemConflict", () => {
  const shared = { ...record, phone: "123", sharedWithTherapistId: "sam" };
  const unshared = { ...shared, sharedWithTherapistId: null };

  test.each([
    ["is unshared", unshared],
    ["is deleted", tombstone],
    ["names another therapist", { ...shared, sharedWithTherapistId: "kim" }],
  ])("unshares the item if either version %s", (_, other) => {
    const expected = { resolved: unshared, copy: null };

    expect(
      resolveSafetyPlanItemConflict({ local: shared, remote: other }),
    ).toEqual(expected);
    expect(
      resolveSafetyPlanItemConflict({ local: other, remote: shared }),
    ).toEqual(expected);
  });

  test("keeps a displaced phone number in an unshared copy", () => {
    const local = { ...shared, phone: "456" };

    expect(resolveSafetyPlanItemConflict({ local, remote: shared })).toEqual({
      resolved: local,
      copy: unshared,
    });
  });
});

describe("resolveTaskConflict", () => {
  const buildSteps = (ids) => ids.map((id) => ({ id, text: id, done: false }));

  test("appends the steps that only the displaced version has", () => {
    const local = { ...record, title: "Run", steps: buildSteps(["b", "a"]) };
    const remote = { ...record, title: "Walk", steps: buildSteps(["c", "a"]) };

    expect(resolveTaskConflict({ local, remote }).resolved).toEqual({
      ...local,
      steps: buildSteps(["b", "a", "c"]),
    });
  });

  test("keeps a task within the 50 steps that the rules accept", () => {
    const local = { ...record, steps: buildSteps(range(49).map(String)) };
    const remote = { ...record, steps: buildSteps(["a", "b"]) };

    expect(resolveTaskConflict({ local, remote }).resolved.steps).toEqual([
      ...local.steps,
      remote.steps[0],
    ]);
  });
});

test.each([
  ["task", resolveTaskConflict],
  ["bookmark", resolveBookmarkConflict],
])(
  "an edit of a %s beats a delete, whichever is pushed",
  (_, resolveConflict) => {
    const expected = { resolved: record, copy: null };

    expect(resolveConflict({ local: tombstone, remote: record })).toEqual(
      expected,
    );
    expect(resolveConflict({ local: record, remote: tombstone })).toEqual(
      expected,
    );
  },
);
