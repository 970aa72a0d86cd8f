// `energy` is a field that only a newer app knows.
import { ROUTES } from "#constants/routes";

import { buildSafetyPlanItem } from "../../services/sync/support/records.js";
import { OFFLINE_ACCOUNTS } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  openRegistration,
  renderJournal,
  TEXT_LABEL,
} from "../../support/journal/journal.js";
import {
  openTaskEditor,
  renderWithTasks,
} from "../../support/tasks/taskActions.js";
import { buildTask } from "../../support/tasks/tasks.js";

const NO_ANSWERS = {
  evidenceFor: "",
  evidenceAgainst: "",
  balancedThought: "",
  moodAfter: null,
};

async function saveAndExpect(app, collectionName, expected) {
  await app.press("Save");
  await waitUntil(() =>
    expect(app.listRecords(collectionName)).toMatchObject([expected]),
  );
}

test.each([
  ["the registration", { energy: 3 }],
  [
    "a thought record",
    { thoughtRecord: { ...NO_ANSWERS, moodAfter: 5, energy: 3 } },
  ],
  [
    "an otherwise empty thought record",
    { thoughtRecord: { ...NO_ANSWERS, energy: 3 } },
  ],
])("the journal editor keeps an unknown field of %s", async (_, fields) => {
  const app = await renderJournal([{ text: "Original", ...fields }]);
  await openRegistration(app, "Original");

  await app.fill(TEXT_LABEL, "Edited");

  await saveAndExpect(app, "registrations", { text: "Edited", ...fields });
});

test("the task editor keeps the unknown fields of a task and its steps", async () => {
  const step = { id: "step", text: "Original", done: false, energy: 2 };
  const task = buildTask({ energy: 3, steps: [step] });
  const app = await renderWithTasks([task]);
  await openTaskEditor(app, task.title);

  await app.fill("Step 1", "Edited");

  await saveAndExpect(app, "tasks", {
    energy: 3,
    steps: [{ ...step, text: "Edited" }],
  });
});

test("the safety plan editor keeps an unknown field", async () => {
  const item = buildSafetyPlanItem(OFFLINE_ACCOUNTS.client, { energy: 3 });
  const app = await renderScreen(ROUTES.SAFETY_PLAN, {
    records: { safetyPlanItems: [item] },
  });
  await app.press(new RegExp(item.text));

  await app.fill("Name", "Edited");

  await saveAndExpect(app, "safetyPlanItems", { text: "Edited", energy: 3 });
});
