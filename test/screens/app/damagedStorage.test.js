import { act } from "@testing-library/react-native";

import { ROUTES } from "#constants/routes";

import { OFFLINE_ACCOUNTS } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { damageValue } from "../../support/app/storageDamage.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { buildRegistration } from "../../support/journal/registrations.js";

const DAMAGE_TITLE = "Some data on this phone was damaged";

function renderWithDamage(key) {
  return renderScreen(ROUTES.MAIN, {
    prepareDevice: ({ keyValueStorage }) =>
      damageValue(keyValueStorage, `${OFFLINE_ACCOUNTS.client.id}:${key}`),
  });
}

test("opens offline with a damaged profile that held a change, and says so until dismissed", async () => {
  const firstApp = await renderScreen(ROUTES.MAIN);
  const { profile, userId } = firstApp.getClientServices();
  await act(() => profile.update({ gpPhone: "020 123 4567" }));
  damageValue(firstApp.adapters.keyValueStorage, `${userId}:profile`);
  const app = await firstApp.restart();
  await app.findByText(DAMAGE_TITLE);

  await app.press("Got it");

  expect(app.queryByText(DAMAGE_TITLE)).toBeNull();
});

test("says nothing about a value that holds nothing of the user's", async () => {
  const app = await renderWithDamage("schemaVersion");

  expect(app.queryByText(DAMAGE_TITLE)).toBeNull();
});

test.each([
  ["says nothing about a damaged shard that had synced", false],
  ["reports a damaged shard that held an unsynced edit", true],
])("%s", async (_, hasEdit) => {
  const app = await renderScreen(ROUTES.MAIN, {
    records: { registrations: [buildRegistration()] },
  });
  const { registrations } = app.getClientServices().collections;
  await act(registrations.load);
  if (hasEdit) {
    const [record] = registrations.getRecords();
    await act(() => registrations.save({ ...record, text: "New" }));
  }
  const [key] = registrations.getStorageKeys();
  damageValue(
    app.adapters.keyValueStorage,
    `${OFFLINE_ACCOUNTS.client.id}:${key}`,
  );

  const restartedApp = await app.restart();
  await restartedApp.findAllByRole("tab");

  await act(restartedApp.getClientServices().collections.registrations.load);
  expect(restartedApp.listRecords("registrations")).toEqual([]);
  expect(restartedApp.queryByText(DAMAGE_TITLE) !== null).toBe(hasEdit);
});

test("Home shows a failed journal read until a retry succeeds", async () => {
  const app = await renderScreen(ROUTES.MAIN, {
    prepareDevice({ keyValueStorage }) {
      keyValueStorage.beforeRead = (keys) => {
        if (keys.some((key) => key.includes("collections/registrations/"))) {
          throw new Error("Disk read failed");
        }
      };
    },
  });
  await app.findByText(/Your journal could not be read/);
  app.adapters.keyValueStorage.beforeRead = null;

  await app.press("Retry");

  await waitUntil(() =>
    expect(
      app.getClientServices().collections.registrations.store.getState().status,
    ).toBe("ready"),
  );
  expect(app.queryByText(/Your journal could not be read/)).toBeNull();
});
