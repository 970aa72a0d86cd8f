import { Mutex } from "async-mutex";

import { createId } from "#domain/common/ids";

const DEVICE_ID_KEY = "sync/deviceId";

export function createDeviceIdStore(storage) {
  const mutex = new Mutex();
  let deviceId = null;

  async function createDeviceId() {
    const id = createId();
    await storage.setItem(DEVICE_ID_KEY, id);
    return id;
  }

  function getDeviceId() {
    return mutex.runExclusive(async () => {
      deviceId ??=
        (await storage.getItem(DEVICE_ID_KEY)) ?? (await createDeviceId());
      return deviceId;
    });
  }

  async function removeDeviceId() {
    await storage.removeItems([DEVICE_ID_KEY]);
    deviceId = null;
  }

  return { getDeviceId, removeDeviceId };
}
