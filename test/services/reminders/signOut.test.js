import { createClient } from "../../support/accounts.js";
import { startServices } from "../../support/appServices.js";
import { waitForPendingReminders } from "../../support/reminders.js";
import { buildTask } from "../../support/tasks.js";
import { TEXTS } from "./reminderFixtures.js";

test.each([
  ["sign-out", {}],
  ["account deletion", { isAccountDeleted: true }],
])("%s cancels the reminder of an unsynced task", async (_name, options) => {
  const { account, device, userServices } = await startServices({
    account: await createClient(),
  });
  const { connectivity, notifier } = device.adapters;
  const task = buildTask({ dueDate: "2099-02-01" });
  connectivity.setOnline(false);
  await userServices.collections.tasks.save(task);
  await userServices.reminders.setTexts(TEXTS);
  await waitForPendingReminders(notifier, [{ id: task.id }]);

  await account.signOut(options);

  expect(await notifier.listPending()).toEqual([]);
});
