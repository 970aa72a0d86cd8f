import {
  createTwoDevices,
  editRecord,
  getValues,
  syncInOrder,
} from "./support/devices.js";
import { createMemoryServer } from "./support/memoryServer.js";
import { buildTask } from "./support/records.js";

const id = "series_1";

let phone;
let tablet;

beforeEach(async () => {
  ({ phone, tablet } = await createTwoDevices(createMemoryServer, ["tasks"]));
  const task = buildTask(phone.server.client, { id });
  await phone.tasks.saveManyGenerated([task]);
  await tablet.tasks.saveManyGenerated([{ ...task, dueDate: "2027-02-11" }]);
});

describe("a record that two devices generate", () => {
  test("does not overwrite the other device's edit", async () => {
    await editRecord(phone.tasks, id, { title: "Run" });

    await syncInOrder(phone, tablet);

    expect(tablet.tasks.getRecords()).toMatchObject([
      { title: "Run", syncState: "synced" },
    ]);
  });

  test("does not overwrite the other device's tombstone", async () => {
    await phone.tasks.remove(id);

    await syncInOrder(phone, tablet);

    expect(tablet.tasks.getRecords()).toEqual([]);
  });

  test("stays insert-if-absent after derived changes", async () => {
    await editRecord(phone.tasks, id, { title: "Run" });
    await tablet.tasks.updateGenerated(id, { isHidden: true });
    await tablet.tasks.updateGenerated(id, { isHidden: false });

    await syncInOrder(phone, tablet);

    expect(getValues(tablet.tasks, "title")).toEqual(["Run"]);
  });

  test("overwrites the other device's once it is edited", async () => {
    await editRecord(tablet.tasks, id, { title: "Swim" });

    await syncInOrder(phone, tablet, phone);

    expect(getValues(phone.tasks, "title")).toEqual(["Swim"]);
  });

  test("takes a derived change to both after it has synced", async () => {
    await syncInOrder(phone, tablet);

    await tablet.tasks.updateGenerated(id, { isHidden: true });
    await syncInOrder(tablet, phone);

    expect(getValues(phone.tasks, "isHidden")).toEqual([true]);
  });

  test("keeps an edit that conflicts with a derived change", async () => {
    await syncInOrder(phone, tablet);
    await editRecord(phone.tasks, id, { title: "Run" });
    await tablet.tasks.updateGenerated(id, { isHidden: true });

    await syncInOrder(phone, tablet);

    expect(tablet.tasks.getRecords()).toMatchObject([
      { title: "Run", isHidden: false },
    ]);
  });
});
