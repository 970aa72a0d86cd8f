import { ROUTES } from "#constants/routes";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { mergeRecords } from "#domain/conflicts/mergeRecords";

import { buildSafetyPlanItem } from "../../services/sync/support/records.js";
import { OFFLINE_ACCOUNTS } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import { buildGoal } from "../../support/progress/progress.js";
import { buildTask } from "../../support/tasks/tasks.js";

describe("registrations", () => {
  function buildConflict(originalText = "Phone") {
    return [
      buildRegistration({ id: "entry", text: originalText, mood: 8 }),
      buildRegistration({
        text: "Tablet",
        mood: 2,
        isPrivate: true,
        conflictOfId: "entry",
      }),
    ];
  }

  const renderRegistrations = (route, registrations) =>
    renderScreen(route, { records: { registrations } });

  test.each([
    ["Keep the first text", "Phone"],
    ["Keep the second text", "Tablet"],
    ["Keep both texts", "Phone\n\nTablet"],
  ])("%s leaves one registration", async (label, text) => {
    const app = await renderRegistrations(ROUTES.JOURNAL, buildConflict());

    await app.press("Choose what to keep");
    await app.press(label);

    await waitUntil(async () =>
      expect(await app.listRecords("registrations")).toMatchObject([
        { id: "entry", text, mood: 8 },
      ]),
    );
  });

  test("says how to keep two texts that do not fit in one registration", async () => {
    const app = await renderRegistrations(
      ROUTES.JOURNAL,
      buildConflict("a".repeat(5000)),
    );

    await app.press("Choose what to keep");

    expect(await app.findByText(/too long for one/)).toBeVisible();
    expect(app.queryByText("Keep both texts")).toBeNull();
  });

  test("says why a deleted registration has returned", async () => {
    const app = await renderRegistrations(ROUTES.JOURNAL, [
      buildRegistration({
        id: "entry",
        isPrivate: true,
        conflictOfId: "entry",
      }),
    ]);

    expect(await app.findByText(/deleted on one device/)).toBeVisible();
  });

  test("Insights counts no conflict copy", async () => {
    const app = await renderRegistrations(ROUTES.INSIGHTS, [
      ...buildConflict(),
      buildRegistration({ mood: 8 }),
      buildRegistration({ mood: 8 }),
    ]);

    await waitUntil(() => expect(app.queryAllByText(/8\.0/)).not.toEqual([]));
    expect(app.queryAllByText(/6\.5/)).toEqual([]);
  });
});

describe.each([
  {
    name: "safetyPlanItems",
    routeName: ROUTES.SAFETY_PLAN,
    base: buildSafetyPlanItem(OFFLINE_ACCOUNTS.client),
    textField: "text",
    async saveCopy(app) {
      await app.press(/^Tablet/);
      await app.press("Save");
    },
  },
  {
    name: "tasks",
    routeName: ROUTES.TASKS,
    base: buildTask(),
    textField: "title",
    saveCopy: (app) => app.press("Tablet", "checkbox"),
  },
  {
    name: "goals",
    routeName: ROUTES.PROGRESS,
    base: buildGoal(),
    textField: "text",
    async saveCopy(app) {
      await app.press(/^Tablet/);
      await app.press("Save");
    },
  },
])("$name", ({ name, routeName, base, textField, saveCopy }) => {
  const local = { ...base, [textField]: "Phone" };
  const mergeWith = (remote) =>
    mergeRecords(COLLECTION_DEFINITIONS[name], { base, local, remote }, "copy");
  const renderRecord = (record) =>
    renderScreen(routeName, { records: { [name]: [record] } });

  test("explains a conflict copy until its next save", async () => {
    const { copy } = mergeWith({ ...base, [textField]: "Tablet" });
    const app = await renderRecord(copy);
    await app.findByText(/This copy holds the other text/);

    await saveCopy(app);

    await waitUntil(() =>
      expect(app.listRecords(name)).toMatchObject([{ conflictOfId: null }]),
    );
  });

  test("explains a record whose edit beat its deletion", async () => {
    const { resolved } = mergeWith({ id: base.id, isDeleted: true });

    const app = await renderRecord(resolved);

    expect(await app.findByText(/so it is back/)).toBeVisible();
  });
});
