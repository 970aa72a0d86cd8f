import { addSyncedRecord } from "./support/documents.js";
import { callFunction, expectRefusal } from "./support/functions.js";
import { seedConnection, seedTherapist } from "./support/seededUsers.js";

let client;
let therapist;
let activity;
let registration;

beforeEach(async () => {
  ({ client, therapist } = await seedConnection());
  activity = await addSyncedRecord(client, "activities", {
    name: "Choir",
    isHidden: true,
  });
  registration = await addSyncedRecord(client, "registrations", {
    mood: 6,
    occurredAt: new Date().toISOString(),
    utcOffsetMinutes: 0,
    activities: [activity.id, "unsynced"],
    isPrivate: false,
  });
});

function getNames(caller, activityId) {
  return callFunction(caller, "getActivityNames", {
    clientId: client.id,
    activityIds: [activityId],
  });
}

test("returns only the name of an activity in a shared registration", async () => {
  expect(await getNames(therapist, activity.id)).toEqual({
    activities: [{ id: activity.id, name: "Choir" }],
  });
});

test("withholds the name once its last shared registration is private", async () => {
  await registration.update({ isPrivate: true });

  expect(await getNames(therapist, activity.id)).toEqual({
    activities: [{ id: activity.id, name: null }],
  });
});

test("returns no name for an activity that has not synced", async () => {
  expect(await getNames(therapist, "unsynced")).toEqual({
    activities: [{ id: "unsynced", name: null }],
  });
});

test("refuses another therapist", async () => {
  await expectRefusal(
    getNames(await seedTherapist(), activity.id),
    "not-connected",
  );
});
