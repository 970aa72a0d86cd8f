import {
  createTwoDevices,
  editRecord,
  getValues,
  syncInOrder,
} from "./support/devices.js";
import {
  buildBookmark,
  buildSafetyPlanItem,
  buildTask,
} from "./support/records.js";

let client;
let phone;
let tablet;

beforeEach(async () => {
  ({ client, phone, tablet } = await createTwoDevices([
    "tasks",
    "bookmarks",
    "safetyPlanItems",
  ]));
});

describe("a next task instance that two devices generate", () => {
  const id = "series_1";

  beforeEach(async () => {
    await phone.tasks.saveGenerated(buildTask(client, { id }));
    await tablet.tasks.saveGenerated(
      buildTask(client, { id, dueDate: "2027-02-11" }),
    );
  });

  test("yields to the other device's edit", async () => {
    await editRecord(phone.tasks, id, { title: "Run" });

    await syncInOrder(phone, tablet);

    expect(tablet.tasks.getRecords()).toMatchObject([
      { title: "Run", syncState: "synced" },
    ]);
  });

  test("yields to the other device's delete", async () => {
    await phone.tasks.remove(id);

    await syncInOrder(phone, tablet);

    expect(tablet.tasks.getRecords()).toEqual([]);
  });

  test("still yields after an undo and a redo", async () => {
    await editRecord(phone.tasks, id, { title: "Run" });
    await tablet.tasks.updateGenerated(id, { isHidden: true });
    await tablet.tasks.updateGenerated(id, { isHidden: false });

    await syncInOrder(phone, tablet);

    expect(getValues(tablet.tasks, "title")).toEqual(["Run"]);
  });

  test("no longer yields once it is edited", async () => {
    await editRecord(tablet.tasks, id, { title: "Swim" });

    await syncInOrder(phone, tablet, phone);

    expect(getValues(phone.tasks, "title")).toEqual(["Swim"]);
  });

  test("is hidden on both by an undo after it has synced", async () => {
    await syncInOrder(phone, tablet);

    await tablet.tasks.updateGenerated(id, { isHidden: true });
    await syncInOrder(tablet, phone);

    expect(getValues(phone.tasks, "isHidden")).toEqual([true]);
  });

  test("keeps an edit that conflicts with an undo", async () => {
    await syncInOrder(phone, tablet);
    await editRecord(phone.tasks, id, { title: "Run" });
    await tablet.tasks.updateGenerated(id, { isHidden: true });

    await syncInOrder(phone, tablet);

    expect(tablet.tasks.getRecords()).toMatchObject([
      { title: "Run", isHidden: false },
    ]);
  });
});

test("keeps the steps that two devices each add to one task offline", async () => {
  const { id } = await phone.tasks.save(buildTask(client));
  await syncInOrder(phone, tablet);
  const phoneStep = { id: "a", text: "Shoes", done: false };
  const tabletStep = { id: "b", text: "Coat", done: false };
  await editRecord(phone.tasks, id, { steps: [phoneStep] });
  await editRecord(tablet.tasks, id, { steps: [tabletStep] });

  await syncInOrder(phone, tablet, phone);

  expect(phone.tasks.getRecord(id).steps).toEqual([tabletStep, phoneStep]);
  expect(tablet.tasks.getRecord(id).steps).toEqual([tabletStep, phoneStep]);
});

test("keeps one bookmark when two devices add the same one", async () => {
  const savedAt = "2020-01-01T00:00:00.000Z";
  await phone.bookmarks.save(buildBookmark(client));
  await tablet.bookmarks.save(buildBookmark(client, { savedAt }));

  await syncInOrder(phone, tablet, phone);

  expect(getValues(phone.bookmarks, "savedAt")).toEqual([savedAt]);
});

test("keeps both texts when two devices edit one safety plan item", async () => {
  const { id } = await phone.safetyPlanItems.save(buildSafetyPlanItem(client));
  await syncInOrder(phone, tablet);
  await editRecord(phone.safetyPlanItems, id, { text: "Phone" });
  await editRecord(tablet.safetyPlanItems, id, { text: "Tablet" });

  await syncInOrder(phone, tablet, phone);

  expect(getValues(phone.safetyPlanItems, "text")).toEqual(["Phone", "Tablet"]);
});
