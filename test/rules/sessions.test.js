import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { serverTimestamp } from "firebase/firestore/lite";

import { buildSession, INSTANT, PAST_DATE } from "./support/documents.js";
import {
  client,
  formerTherapist,
  server,
  setUpRulesEnvironment,
  signedOut,
  therapist,
} from "./support/environment.js";
import {
  DEVICE_TIMESTAMPS,
  sampleIntegers,
  sampleStrings,
  testFields,
  testFieldValues,
} from "./support/fieldTests.js";
import {
  deleteDocument,
  getDocument,
  setDocument,
  updateDocument,
} from "./support/operations.js";

const START = { status: "live", startedAt: serverTimestamp() };
const END = { status: "ended", endedAt: serverTimestamp() };
const CANCEL = { status: "ended", cancelledAt: serverTimestamp() };

const VIDEO_URL = "https://example.org/";
const DETAIL_FIELDS = {
  scheduledAt: { valid: [PAST_DATE], invalid: [INSTANT, null] },
  durationMinutes: sampleIntegers(5, 480),
  agenda: sampleStrings(0, 2000),
  videoUrl: {
    valid: [VIDEO_URL.padEnd(500, "x"), VIDEO_URL.toUpperCase(), null],
    invalid: [
      VIDEO_URL.padEnd(501, "x"),
      "http://example.org/",
      "javascript://https://x",
      "https://",
      "",
    ],
  },
};

setUpRulesEnvironment();

// A stored session's id is its status.
const updateSession = (caller, status, changes) =>
  updateDocument(caller, `sessions/${status}`, changes);

describe("a new session", () => {
  testFields({
    document: buildSession(),
    write: (session) => setDocument(therapist, "sessions/new", session),
    fields: {
      ...DETAIL_FIELDS,
      seriesId: { valid: ["new", null], invalid: [1] },
      id: { invalid: ["other"] },
      connectionId: { invalid: ["pending", "ended", "absent"] },
      clientId: { invalid: ["otherClient"] },
      therapistId: { invalid: ["otherTherapist"] },
      activeTherapistId: { invalid: ["otherTherapist", null] },
      status: { invalid: ["live", "ended"] },
      startedAt: DEVICE_TIMESTAMPS,
      endedAt: DEVICE_TIMESTAMPS,
    },
  });

  test("denies the therapist of an ended connection", async () => {
    const session = buildSession({
      connectionId: "ended",
      therapistId: "formerTherapist",
    });

    await assertFails(setDocument(formerTherapist, "sessions/new", session));
  });
});

describe("an absent session", () => {
  test("can be read by a signed-in user", async () => {
    await assertSucceeds(getDocument(therapist, "sessions/new"));
  });

  test("cannot be read by a signed-out caller", async () => {
    await assertFails(getDocument(signedOut, "sessions/new"));
  });
});

describe("editing a scheduled session", () => {
  testFieldValues((changes) => updateSession(therapist, "scheduled", changes), {
    ...DETAIL_FIELDS,
    connectionId: { invalid: ["ended"] },
    clientId: { invalid: ["otherClient"] },
    activeTherapistId: { invalid: ["otherTherapist"] },
  });
});

describe.each([
  {
    name: "Start",
    fromStatus: "scheduled",
    transition: START,
    timestampKey: "startedAt",
  },
  { name: "End", fromStatus: "live", transition: END, timestampKey: "endedAt" },
  {
    name: "Cancel",
    fromStatus: "scheduled",
    transition: CANCEL,
    timestampKey: "cancelledAt",
  },
])("$name", ({ fromStatus, transition, timestampKey }) => {
  const getOtherStatuses = (status) =>
    ["scheduled", "live", "ended"].filter((other) => other !== status);

  test(`accepts the therapist while the session is ${fromStatus}`, async () => {
    await assertSucceeds(updateSession(therapist, fromStatus, transition));
  });

  test("denies the client", async () => {
    await assertFails(updateSession(client, fromStatus, transition));
  });

  test.each(getOtherStatuses(fromStatus))(
    "denies a session whose status is %s",
    async (status) => {
      await assertFails(updateSession(therapist, status, transition));
    },
  );

  testFieldValues(
    (changes) =>
      updateSession(therapist, fromStatus, { ...transition, ...changes }),
    {
      status: { invalid: getOtherStatuses(transition.status) },
      [timestampKey]: DEVICE_TIMESTAMPS,
      agenda: { invalid: ["Changed"] },
    },
  );
});

describe.each(["live", "ended"])("a session whose status is %s", (status) => {
  testFieldValues((changes) => updateSession(therapist, status, changes), {
    status: { invalid: ["scheduled"] },
    scheduledAt: { invalid: [PAST_DATE] },
    agenda: { invalid: ["Changed"] },
  });

  test("cannot be deleted", async () => {
    await assertFails(deleteDocument(therapist, `sessions/${status}`));
  });
});

describe("the video link", () => {
  testFieldValues((changes) => updateSession(therapist, "live", changes), {
    videoUrl: { valid: [VIDEO_URL], invalid: ["http://example.org/"] },
  });

  test("cannot be changed by the client, or after End", async () => {
    await assertFails(updateSession(client, "live", { videoUrl: VIDEO_URL }));
    await assertFails(
      updateSession(therapist, "ended", { videoUrl: VIDEO_URL }),
    );
  });
});

describe("marking a session as missed", () => {
  const MISS = { ...CANCEL, isMissed: true };

  test("is accepted only once its time has come", async () => {
    await assertFails(updateSession(therapist, "scheduled", MISS));
    await updateSession(therapist, "scheduled", { scheduledAt: PAST_DATE });
    await assertSucceeds(updateSession(therapist, "scheduled", MISS));
  });

  test("is accepted only from the therapist, and not after End", async () => {
    await assertFails(updateSession(client, "live", MISS));
    await assertFails(updateSession(therapist, "ended", MISS));
    await assertSucceeds(updateSession(therapist, "live", MISS));
  });
});

test("cancelledFromId is accepted only in a series", async () => {
  const changes = { ...CANCEL, cancelledFromId: "scheduled" };

  await assertFails(updateSession(therapist, "scheduled", changes));
  await updateSession(server, "scheduled", { seriesId: "series" });
  await assertSucceeds(updateSession(therapist, "scheduled", changes));
});
