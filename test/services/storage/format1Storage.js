import { readFileSync } from "node:fs";

import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";
import { migrateStorage } from "#services/storage/migrateStorage";

import { createMemoryKeyStore } from "../../fakes/memoryKeyStore.js";
import { createMemoryKeyValueStorage } from "../../fakes/memoryKeyValueStorage.js";
import { createErrorReporter } from "../../support/app/reportedErrors.js";

function readFixture(name) {
  return JSON.parse(readFileSync(`test/fixtures/format1/${name}.json`, "utf8"));
}

function fillStore(store, valuesByKey) {
  Object.entries(valuesByKey).forEach((entry) => store.values.set(...entry));
  return store;
}

/** Opens the user's `storage` on the phone "client", "therapist" or "signedOut". */
export function openFormat1Storage(deviceName) {
  const fixture = readFixture(`${deviceName}Device`);
  const { accounts } = readFixture("identifiers");
  const keyValueStorage = fillStore(
    createMemoryKeyValueStorage(),
    fixture.keyValueStorage,
  );
  const options = {
    keyValueStorage,
    keyStore: fillStore(createMemoryKeyStore(), fixture.keyStore),
    namespace: (accounts[deviceName] ?? accounts.client).id,
  };

  /** Resolves with the number of writes and removals. Those past `maxWriteCount` fail. */
  async function migrate({ maxWriteCount = Infinity } = {}) {
    let writeCount = 0;
    const limitWrites =
      (write) =>
      async (...parameters) => {
        writeCount += 1;
        if (writeCount > maxWriteCount) {
          throw new Error(`writeCount exceeds maxWriteCount ${maxWriteCount}`);
        }
        await write(...parameters);
      };
    const storage = createEncryptedStorage({
      ...options,
      keyValueStorage: {
        ...keyValueStorage,
        setItem: limitWrites(keyValueStorage.setItem),
        multiRemove: limitWrites(keyValueStorage.multiRemove),
      },
    });
    await migrateStorage({ storage, reportError: createErrorReporter() });
    return writeCount;
  }

  return {
    storage: createEncryptedStorage(options),
    /** Writes as release 1.0.0 does. */
    format1Storage: createEncryptedStorage({ ...options, schemaVersion: 1 }),
    migrate,
  };
}
