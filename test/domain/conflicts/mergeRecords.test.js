import { range } from "es-toolkit";

import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { isConflictCopy, isUndeleted } from "#domain/conflicts/conflictCopies";
import { mergeRecords } from "#domain/conflicts/mergeRecords";
import { EMPTY_THOUGHT_RECORD } from "#domain/journal/registrationForm";

import { buildRegistration } from "../../support/journal/registrations.js";
import { buildTask } from "../../support/tasks/tasks.js";

const TOMBSTONE = { id: "a", isDeleted: true };

/** Returns a function that merges two sets of changes to `base`. */
function createMerger(name, base) {
  const applyChanges = (changes) =>
    changes.isDeleted ? changes : { ...base, ...changes };
  return (localChanges, remoteChanges, overrides) =>
    mergeRecords(
      COLLECTION_DEFINITIONS[name],
      {
        base,
        local: applyChanges(localChanges),
        remote: applyChanges(remoteChanges),
        ...overrides,
      },
      "copy",
    );
}

describe("registrations", () => {
  const base = buildRegistration({
    id: "a",
    text: "One",
    mood: 5,
    feelings: ["sad", "tired"],
  });
  const mergeChanges = createMerger("registrations", base);
  const buildAnswers = (answers) => ({
    thoughtRecord: { ...EMPTY_THOUGHT_RECORD, ...answers },
  });

  test.each([
    { text: "" },
    { situation: "Work" },
    { feelings: ["sad", "tired", "like a fraud"] },
    { isPrivate: true },
    buildAnswers({ evidenceFor: "Two" }),
  ])("keeps %j and the other side's mood, whichever is pushed", (changes) => {
    const expected = { resolved: { ...base, ...changes, mood: 9 }, copy: null };

    expect(mergeChanges(changes, { mood: 9 })).toEqual(expected);
    expect(mergeChanges({ mood: 9 }, changes)).toEqual(expected);
  });

  test("applies both sides' additions and removals to a list", () => {
    const { resolved } = mergeChanges(
      { feelings: ["sad", "calm"] },
      { feelings: ["tired", "proud"] },
    );

    expect(resolved.feelings).toEqual(["calm", "proud"]);
  });

  test("keeps the pushed text, and the other in a private copy", () => {
    const { resolved, copy } = mergeChanges({ text: "Two" }, { text: "Three" });

    expect(resolved).toEqual({ ...base, text: "Two" });
    expect(copy).toMatchObject({
      text: "Three",
      isPrivate: true,
      conflictOfId: "a",
    });
    expect([resolved, copy].map(isConflictCopy)).toEqual([false, true]);
  });

  test("merges two new thought records by answer", () => {
    expect(
      mergeChanges(
        buildAnswers({ evidenceFor: "For" }),
        buildAnswers({ evidenceAgainst: "Against" }),
      ),
    ).toMatchObject({
      resolved: buildAnswers({
        evidenceFor: "For",
        evidenceAgainst: "Against",
      }),
      copy: null,
    });
  });

  test("keeps an answer out whose removal emptied the thought record", () => {
    const { resolved } = mergeChanges(
      buildAnswers({ evidenceFor: "Secret", moodAfter: 7 }),
      { thoughtRecord: null },
      { base: { ...base, ...buildAnswers({ evidenceFor: "Secret" }) } },
    );

    expect(resolved).toMatchObject(buildAnswers({ moodAfter: 7 }));
  });

  test("takes an instant and its UTC offset from the same side", () => {
    const local = { occurredAt: "2020-01-01T10:00:00.000Z" };
    const remote = {
      occurredAt: "2020-07-01T10:00:00.000Z",
      utcOffsetMinutes: 345,
    };

    expect(mergeChanges(local, remote).resolved).toEqual({ ...base, ...local });
  });

  test("stays private if one side shares it and the other edits it", () => {
    const { resolved } = mergeChanges(
      { isPrivate: false },
      { isPrivate: true, text: "Secret" },
      { base: { ...base, isPrivate: true } },
    );

    expect(resolved).toMatchObject({ text: "Secret", isPrivate: true });
  });

  test("counts a record without a base as changed in every field", () => {
    expect(
      mergeChanges(
        { feelings: ["calm"] },
        { text: "Two", mood: 9 },
        { base: undefined },
      ),
    ).toMatchObject({
      resolved: { text: "One", mood: 5, feelings: ["calm", "sad", "tired"] },
      copy: { text: "Two" },
    });
  });

  test("keeps both versions whole if the result fails the schema", () => {
    const buildFeelings = (prefix) => ({
      feelings: range(15).map((index) => prefix + index),
    });

    expect(mergeChanges(buildFeelings("a"), buildFeelings("b"))).toMatchObject({
      resolved: buildFeelings("a"),
      copy: { ...buildFeelings("b"), isPrivate: true },
    });
  });

  test.each([
    [TOMBSTONE, { mood: 9 }],
    [{ mood: 9 }, TOMBSTONE],
  ])("returns private and marked after %j meets %j", (local, remote) => {
    const { resolved } = mergeChanges(local, remote);

    expect(resolved).toMatchObject({ mood: 9, isPrivate: true });
    expect(isUndeleted(resolved)).toBe(true);
    expect(isConflictCopy(resolved)).toBe(false);
  });
});

describe("tasks", () => {
  const buildSteps = (ids, doneIds = "") => ({
    steps: [...ids].map((id) => ({ id, text: id, done: doneIds.includes(id) })),
  });
  const base = buildTask({ id: "a", assignedBy: "sam", ...buildSteps("123") });
  const mergeChanges = createMerger("tasks", base);

  test("stays done when the other side ticked one step", () => {
    const done = {
      ...buildSteps("123", "123"),
      status: "done",
      completedAt: base.updatedAt,
    };

    expect(mergeChanges(buildSteps("123", "1"), done).resolved).toMatchObject(
      done,
    );
  });

  test.each([
    ["2", "open"],
    ["23", "done"],
  ])(
    "keeps the tick of step 1 and those of %s, and is %s",
    (doneIds, status) => {
      const { resolved } = mergeChanges(
        buildSteps("123", "1"),
        buildSteps("123", doneIds),
      );

      expect(resolved).toMatchObject({
        ...buildSteps("123", `1${doneIds}`),
        status,
      });
    },
  );

  test("keeps the order of the side that reordered, without a removed step", () => {
    expect(
      mergeChanges(buildSteps("134"), buildSteps("321")).resolved,
    ).toMatchObject(buildSteps("314"));
  });

  test("keeps a displaced title in a task that no therapist reads", () => {
    expect(mergeChanges({ title: "Run" }, { title: "Swim" })).toMatchObject({
      resolved: { title: "Run", assignedBy: "sam" },
      copy: { title: "Swim", assignedBy: null, seriesId: "copy" },
    });
  });
});

describe("safetyPlanItems", () => {
  const base = {
    id: "a",
    text: "One",
    phone: "1",
    sharedWithTherapistId: "sam",
  };
  const mergeChanges = createMerger("safetyPlanItems", base);

  test.each([
    { sharedWithTherapistId: null },
    { sharedWithTherapistId: "kim" },
    TOMBSTONE,
  ])("unshares an edited item if the other side has %j", (changes) => {
    const expected = {
      ...base,
      text: "Two",
      sharedWithTherapistId: null,
      ...(changes.isDeleted && { conflictOfId: base.id }),
    };

    expect(mergeChanges({ text: "Two" }, changes).resolved).toEqual(expected);
    expect(mergeChanges(changes, { text: "Two" }).resolved).toEqual(expected);
  });

  test("keeps a displaced phone number in an unshared copy", () => {
    expect(mergeChanges({ phone: "2" }, { phone: "3" })).toMatchObject({
      resolved: { phone: "2", sharedWithTherapistId: "sam" },
      copy: { phone: "3", sharedWithTherapistId: null },
    });
  });
});
