import { updateDocument } from "../../support/firebase/adminFirestore.js";
import {
  markConnectionEnded,
  readMessageBodies,
} from "../../support/chat/chat.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  interceptRequests,
  matchCommit,
} from "../../support/firebase/requestInterceptor.js";
import { throwStorageError } from "../collections/testStorage.js";
import { interceptNextCommit } from "../sync/support/commitInterceptor.js";
import { createOutboxDevice } from "./outboxDevice.js";

let device;

beforeEach(async () => {
  device = await createOutboxDevice();
});

async function readDeliveredBodies() {
  await device.waitUntilEmpty();
  return readMessageBodies(device.connectionId);
}

async function enqueueAndHoldCommit(body) {
  const commit = interceptNextCommit();
  const { id } = await device.enqueue({ body });
  return { id, commit: await commit };
}

async function enqueueRefusedMessage(body) {
  await markConnectionEnded(device.connectionId);
  const { id } = await device.enqueue({ body });
  await waitUntil(() =>
    expect(device.outbox.collection.getRecord(id).syncState).toBe("failed"),
  );
  await updateDocument(`connections/${device.connectionId}`, {
    status: "active",
  });
  return id;
}

test("sends messages queued offline in the order typed, after a restart", async () => {
  device.setOnline(false);
  for (const body of ["One", "Two", "Three"]) {
    await device.enqueue({ body });
  }

  await device.restart();
  device.setOnline(true);

  expect(await readDeliveredBodies()).toEqual(["One", "Two", "Three"]);
});

test("sends the same text twice as two messages", async () => {
  await device.enqueue({ body: "Hello" });
  await device.enqueue({ body: "Hello" });

  expect(await readDeliveredBodies()).toEqual(["Hello", "Hello"]);
});

test("stores one message when the reply is lost and the user retries", async () => {
  const { id, commit } = await enqueueAndHoldCommit("Hello");
  await commit.sendRequest();
  commit.dropConnection();

  await device.outbox.retry(id);

  expect(await readDeliveredBodies()).toEqual(["Hello"]);
});

test("keeps the order when the first request is lost", async () => {
  const { commit } = await enqueueAndHoldCommit("One");
  await device.enqueue({ body: "Two" });

  commit.dropConnection();

  expect(await readDeliveredBodies()).toEqual(["One", "Two"]);
});

test("does not send a message that could not be stored", async () => {
  device.keyValueStorage.beforeWrite = jest
    .fn()
    .mockRejectedValueOnce(new Error("Disk full"));

  await expect(device.enqueue({ body: "One" })).rejects.toThrow("Disk full");
  await device.enqueue({ body: "Two" });

  expect(await readDeliveredBodies()).toEqual(["Two"]);
});

test("a denied message that is retried arrives after a later one", async () => {
  const id = await enqueueRefusedMessage("Refused");
  await device.enqueue({ body: "Later" });
  await waitUntil(async () => expect(await device.countUnsent()).toBe(1));

  await device.outbox.retry(id);

  expect(await readDeliveredBodies()).toEqual(["Later", "Refused"]);
});

test("sends every stored message while the disk is full", async () => {
  device.setOnline(false);
  for (const body of ["One", "Two", "Three"]) {
    await device.enqueue({ body });
  }
  device.keyValueStorage.beforeWrite = throwStorageError;

  device.setOnline(true);

  expect(await readDeliveredBodies()).toEqual(["One", "Two", "Three"]);
});

test("a message that gets INVALID_ARGUMENT fails alone", async () => {
  const error = { code: 400, status: "INVALID_ARGUMENT" };
  interceptRequests(
    matchCommit("Invalid"),
    async () => Response.json({ error }, { status: 400 }),
    { maxCount: Infinity },
  );

  await device.enqueue({ body: "Invalid" });
  await device.enqueue({ body: "Later" });

  await waitUntil(() =>
    expect(device.outbox.collection.getRecords()).toMatchObject([
      { body: "Invalid", syncState: "failed" },
    ]),
  );
  expect(await readMessageBodies(device.connectionId)).toEqual(["Later"]);
});

describe("remove", () => {
  test("stops a message whose send has begun but not committed", async () => {
    const { id } = await device.enqueue({ body: "Removed" });

    const result = await device.outbox.remove(id);
    await device.enqueue({ body: "Kept" });

    expect(result).toBe("removed");
    expect(await readDeliveredBodies()).toEqual(["Kept"]);
  });

  test("reports a commit in flight as uncertain", async () => {
    const { id, commit } = await enqueueAndHoldCommit("Hello");

    const result = await device.outbox.remove(id);
    commit.dropConnection();

    expect(result).toBe("uncertain");
  });

  test("reports an unanswered commit as uncertain after a restart", async () => {
    const { id, commit } = await enqueueAndHoldCommit("Hello");
    device.setOnline(false);
    commit.dropConnection();
    await device.restart();

    expect(await device.outbox.remove(id)).toBe("uncertain");
  });

  test("does not repeat a commit that fails after the removal", async () => {
    const { id, commit } = await enqueueAndHoldCommit("Removed");
    await device.outbox.remove(id);

    commit.dropConnection();
    await device.enqueue({ body: "Kept" });

    expect(await readDeliveredBodies()).toEqual(["Kept"]);
  });

  test("reports an acknowledged message as sent", async () => {
    const { id } = await device.enqueue({ body: "Hello" });
    await device.waitUntilEmpty();

    expect(await device.outbox.remove(id)).toBe("sent");
  });
});
