import { isEqual } from "es-toolkit";

const INITIAL_CURSOR = {
  revision: 0,
  hasCompletedFirstPull: false,
  unconfirmedIds: [],
};

/**
 * A collection's stored sync position. This device has the documents up to
 * `revision`, and has pushed the records of `unconfirmedIds` without a reply.
 */
export function createCursor({ storage, name, onChange }) {
  const key = `sync/cursors/${name}`;
  let cursor = null;

  function setCursor(nextCursor) {
    cursor = nextCursor;
    onChange(cursor);
  }

  async function load() {
    if (!cursor) {
      setCursor({ ...INITIAL_CURSOR, ...(await storage.getItem(key)) });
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

  return {
    load,
    save,
    remove,
    getRevision: () => cursor.revision,
    getUnconfirmedIds: () => cursor?.unconfirmedIds ?? [],
  };
}
