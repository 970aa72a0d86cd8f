import { isEqual } from "es-toolkit";

const INITIAL_CURSOR = { revision: 0, hasCompletedFirstPull: false };

/** The stored revision up to which this device has a collection's documents. */
export function createCursor({ storage, name, onChange }) {
  const key = `sync/cursors/${name}`;
  let cursor = null;

  function setCursor(nextCursor) {
    cursor = nextCursor;
    onChange(cursor);
  }

  async function load() {
    if (!cursor) {
      setCursor((await storage.getItem(key)) ?? INITIAL_CURSOR);
    }
  }

  async function save(changes) {
    const nextCursor = { ...cursor, ...changes };
    if (!isEqual(nextCursor, cursor)) {
      await storage.setItem(key, nextCursor);
      setCursor(nextCursor);
    }
  }

  async function remove() {
    await storage.removeItems([key]);
    setCursor(INITIAL_CURSOR);
  }

  return { load, save, remove, getRevision: () => cursor.revision };
}
