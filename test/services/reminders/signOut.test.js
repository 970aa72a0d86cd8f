import { createClient } from "../../support/account/accounts.js";
import { startServices } from "../../support/app/appServices.js";
import { waitForPendingReminders } from "../../support/reminders/reminders.js";
import { buildTask } from "../../support/tasks/tasks.js";
import { TEXTS } from "./reminderFixtures.js";

test.each([
  ["sign-out", (account) => account.signOut()],
  ["account deletion", (account) => account.deleteAccount(async () => {})],
])("%s cancels the reminder of an unsynced task", async (_name, removeUser) => {
  const { account, device, clientServices } = await startServices({
    account: await createClient(),
  });
  const { connectivity, notifier } = device.adapters;
  const task = buildTask({ dueDate: "2099-02-01" });
  connectivity.setOnline(false);
  await clientServices.collections.tasks.save(task);
  await clientServices.reminders.setTexts(TEXTS);
  await waitForPendingReminders(notifier, [{ id: task.id }]);

  await removeUser(account);

  expect(await notifier.listPending()).toEqual([]);
});
