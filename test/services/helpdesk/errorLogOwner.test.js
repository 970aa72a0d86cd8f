import { createClient } from "../../support/account/accounts.js";
import { startServices } from "../../support/app/appServices.js";
import { createTestDevice } from "../../support/app/testDevice.js";

function expectEmptyLog({ errorLog, keyValueStorage }) {
  expect(errorLog.store.getState()).toEqual([]);
  expect(keyValueStorage.values.has("errorLog:entries")).toBe(false);
}

test("a sign-out removes the error log", async () => {
  const { account, adapters } = await startServices({
    account: await createClient(),
  });
  adapters.errorLog.addError("tasks.save", new Error());

  await account.signOut();

  expectEmptyLog(adapters);
});

test("a user inherits no error from before their sign-in", async () => {
  const device = createTestDevice();
  device.adapters.errorLog.addError("tasks.save", new Error());

  await startServices({ account: await createClient(), device });

  expectEmptyLog(device.adapters);
});
