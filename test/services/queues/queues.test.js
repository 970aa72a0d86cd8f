import { createClient } from "../../support/account/accounts.js";
import { startServices } from "../../support/app/appServices.js";
import { allowErrors } from "../../support/app/reportedErrors.js";
import { createTestDevice } from "../../support/app/testDevice.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { buildRegistration } from "../../support/journal/registrations.js";

// Longer than any test, so that only `clock.advance` starts a retry.
const RETRY_DELAY_MS = 600_000;
const DENIED_CHANGE = { displayName: "" };

let clock;
let connectivity;
let services;

beforeEach(async () => {
  const device = createTestDevice({
    timeouts: {
      minRetryDelayMs: RETRY_DELAY_MS,
      maxRetryDelayMs: 100 * RETRY_DELAY_MS,
    },
  });
  const account = await createClient();
  ({ clock, connectivity } = device.adapters);
  services = (await startServices({ account, device })).clientServices;
});

function waitForStatus(expected) {
  return waitUntil(() =>
    expect(services.queues.getStatus()).toMatchObject(expected),
  );
}

test("counts the offline writes of every queue", async () => {
  const { collections, profile, outbox, noteSync, queues } = services;
  connectivity.setOnline(false);

  await collections.registrations.save(buildRegistration());
  await profile.update({ displayName: "Noor" });
  await outbox.enqueue({ connectionId: "connection", body: "Hello" });
  noteSync.editNote({
    sessionId: "session",
    noteId: "note",
    text: "Sleep",
    previousText: "",
  });

  expect(await queues.countUnsynced()).toEqual({
    changes: 2,
    messages: 1,
    notes: 1,
  });
  expect(queues.getStatus()).toMatchObject({
    pendingCount: 4,
    hasFailed: false,
  });
});

test("a refused message is unsynced, but does not fail the sync status", async () => {
  await services.outbox.enqueue({ connectionId: "absent", body: "Hello" });

  await waitForStatus({ pendingCount: 0, hasFailed: false });

  expect(await services.queues.countUnsynced()).toMatchObject({ messages: 1 });
});

test("a denied profile change shows as failed until it is corrected", async () => {
  await services.profile.update(DENIED_CHANGE);
  await waitForStatus({ pendingCount: 1, hasFailed: true });

  await services.profile.update({ displayName: "Noor" });

  await waitForStatus({ pendingCount: 0, hasFailed: false });
});

test("retries a denied profile change with a growing delay", async () => {
  allowErrors("sync.profile");
  await services.queues.syncNow();
  await services.profile.update(DENIED_CHANGE);
  await waitForStatus({ hasFailed: true });

  clock.advance(RETRY_DELAY_MS);

  await waitUntil(() =>
    expect(clock.listTimerDelays()).toEqual([2 * RETRY_DELAY_MS]),
  );
});
