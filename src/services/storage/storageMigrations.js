import { moveUnshareMarkers } from "#services/storage/migrations/moveUnshareMarkers";
import { splitDrafts } from "#services/storage/migrations/splitDrafts";

/**
 * The migrations of a user's storage, oldest first: index 0 upgrades version 1
 * to 2. Append only. Each is an `async (storage) => void`; see MigrationStorage.
 *
 * An interrupted migration runs again, so it must be idempotent, and remove a
 * value only after its replacement is written.
 */
export const STORAGE_MIGRATIONS = [splitDrafts, moveUnshareMarkers];

export const FIRST_SCHEMA_VERSION = 1;
export const SCHEMA_VERSION = FIRST_SCHEMA_VERSION + STORAGE_MIGRATIONS.length;
