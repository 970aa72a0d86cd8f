import { isEqual } from "es-toolkit";

const INITIAL_CURSOR = { revision: 0, epoch: 0, hasCompletedFirstPull: false };

/** A collection's stored sync position: the documents up to `revision` are pulled. */
export function createCursor({ storage, name, onChange, reportError }) {
  const key = `sync/cursors/${name}`;
  let cursor = null;
  let isStored = false;
  let isMemoryOnly = false;

  function setCursor(nextCursor) {
    cursor = nextCursor;
    onChange(cursor);
  }

  async function load() {
    const storedCursor = cursor ?? (await storage.getItem(key));
    if (!cursor) {
      isStored = Boolean(storedCursor);
      setCursor({ ...INITIAL_CURSOR, ...storedCursor });
    }
  }

  /** Survives a failed write: a stored cursor that lags only repeats a pull. */
  async function save(changes) {
    const nextCursor = { ...cursor, ...changes };
    if (isEqual(nextCursor, cursor)) {
      return;
    }
    if (!isMemoryOnly) {
      await storage
        .setItem(key, nextCursor)
        .catch((error) => reportError("storage.writeCursor", error));
    }
    setCursor(nextCursor);
  }

  /** Makes the next pull start over, on a server with `epoch`. */
  async function restart(epoch) {
    await storage.removeItems([key]);
    const { hasCompletedFirstPull } = cursor;
    cursor = INITIAL_CURSOR;
    await save({ epoch, hasCompletedFirstPull });
  }

  /** Removes the stored cursor, and stores none until the next launch. */
  async function keepInMemoryOnly() {
    isMemoryOnly = true;
    await storage
      .removeItems([key])
      .catch((error) => reportError("storage.writeCursor", error));
  }

  async function remove() {
    await storage.removeItems([key]);
    setCursor(INITIAL_CURSOR);
  }

  return {
    load,
    save,
    restart,
    keepInMemoryOnly,
    remove,
    wasStoredAtLaunch: () => isStored,
    getRevision: () => cursor.revision,
    getEpoch: () => cursor.epoch,
  };
}
