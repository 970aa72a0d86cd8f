import {
  assertSupportedVersion,
  InvalidValueError,
} from "#services/storage/createEncryptedStorage";
import {
  FIRST_SCHEMA_VERSION,
  STORAGE_MIGRATIONS,
} from "#services/storage/storageMigrations";

/** Holds the version that the last completed migration produced. */
export const SCHEMA_VERSION_KEY = "schemaVersion";

/**
 * The storage that a migration receives.
 *
 * @typedef {object} MigrationStorage
 * @property {() => Promise<string[]>} listKeys
 * @property {(key: string) => Promise<any>} getItem Resolves with null for an
 *   absent or undecodable value. Leave such a key in place.
 * @property {(key: string, value: any) => Promise<void>} setItem
 * @property {(key: string, upgrade: Function) => Promise<void>} updateItem
 *   Replaces a value with `upgrade(value)`, at most once across all runs.
 * @property {(keys: string[]) => Promise<void>} removeItems
 */

/** @returns {MigrationStorage} */
function createMigrationStorage({ storage, schemaVersion, reportError }) {
  const setItem = (key, value) =>
    storage.setEnvelope(key, { schemaVersion, value });

  // One undecodable value must not block the migration of all others.
  function getEnvelope(key) {
    return storage.getEnvelope(key).catch((error) => {
      if (!(error instanceof InvalidValueError)) {
        throw error;
      }
      reportError("storage.migrate", error);
      return null;
    });
  }

  async function updateItem(key, upgrade) {
    const envelope = await getEnvelope(key);
    if (envelope && envelope.schemaVersion < schemaVersion) {
      await setItem(key, upgrade(envelope.value));
    }
  }

  return {
    listKeys: storage.listKeys,
    getItem: async (key) => (await getEnvelope(key))?.value ?? null,
    setItem,
    updateItem,
    removeItems: storage.removeItems,
  };
}

/**
 * Runs the `migrations` that `storage` has not completed. Rejects with reason
 * "update-required", before any write, if a newer app has migrated it.
 */
export async function migrateStorage({
  storage,
  reportError,
  migrations = STORAGE_MIGRATIONS,
}) {
  const latestVersion = FIRST_SCHEMA_VERSION + migrations.length;
  const storedVersion = await storage.getItem(SCHEMA_VERSION_KEY);
  if (storedVersion === null && (await storage.listKeys()).length === 0) {
    // A full disk must not prevent a sign-in.
    await storage
      .setItem(SCHEMA_VERSION_KEY, latestVersion)
      .catch((error) => reportError("storage.writeVersion", error));
    return;
  }

  let schemaVersion = storedVersion ?? FIRST_SCHEMA_VERSION;
  assertSupportedVersion(schemaVersion, latestVersion);
  for (const migrate of migrations.slice(
    schemaVersion - FIRST_SCHEMA_VERSION,
  )) {
    schemaVersion += 1;
    await migrate(
      createMigrationStorage({ storage, schemaVersion, reportError }),
    );
    await storage.setItem(SCHEMA_VERSION_KEY, schemaVersion);
  }
}
