import { act, renderHook } from "@testing-library/react-native";

import { useSyncProgress } from "#hooks/collections/useSyncProgress";

import { createOneDevice } from "./support/devices.js";
import { createMemoryServer } from "./support/memoryServer.js";
import { buildRegistration } from "./support/records.js";

test("useSyncProgress reports the first pull and the unsynced count", async () => {
  const { client, phone } = await createOneDevice(createMemoryServer);
  await phone.registrations.save(buildRegistration(client));
  const { result, unmount } = renderHook(() =>
    useSyncProgress(phone.registrations),
  );
  expect(result.current).toMatchObject({
    hasCompletedFirstPull: false,
    unsyncedCount: 1,
  });

  await act(phone.syncOnce);

  expect(result.current).toMatchObject({
    hasCompletedFirstPull: true,
    unsyncedCount: 0,
  });
  unmount();
});
