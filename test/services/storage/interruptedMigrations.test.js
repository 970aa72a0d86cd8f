// Covers every entry of STORAGE_MIGRATIONS, on the format 1 phones.
import { zipObject } from "es-toolkit";

import { openFormat1Storage } from "./format1Storage.js";

async function readAllValues(storage) {
  const keys = await storage.listKeys();
  return zipObject(keys, await storage.getItems(keys));
}

test.each(["client", "therapist", "signedOut"])(
  "a kill at any write gives the %s phone the same result as no kill",
  async (deviceName) => {
    const reference = openFormat1Storage(deviceName);
    const writeCount = await reference.migrate();
    const expected = await readAllValues(reference.storage);

    for (
      let maxWriteCount = 0;
      maxWriteCount < writeCount;
      maxWriteCount += 1
    ) {
      const { storage, migrate } = openFormat1Storage(deviceName);
      await expect(migrate({ maxWriteCount })).rejects.toThrow("maxWriteCount");

      await migrate();

      expect(await readAllValues(storage)).toEqual(expected);
    }
    expect(await reference.migrate()).toBe(0);
  },
);
