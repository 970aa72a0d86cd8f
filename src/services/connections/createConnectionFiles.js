/**
 * Tracks the cache files of each connection, which are not encrypted. The cache
 * is cleared at each launch, so this needs no storage, and no retry.
 */
export function createConnectionFiles({ fileSystem, reportError }) {
  const connectionIdsByUri = new Map();
  const removedConnectionIds = new Set();

  function removeFiles(connectionId) {
    removedConnectionIds.add(connectionId);
    for (const [uri, ownerId] of connectionIdsByUri) {
      if (ownerId === connectionId) {
        connectionIdsByUri.delete(uri);
        fileSystem
          .removeFile(uri)
          .catch((error) => reportError("connections.removeFile", error));
      }
    }
  }

  function addFile(connectionId, uri) {
    connectionIdsByUri.set(uri, connectionId);
    // A download can complete after its connection has ended.
    if (removedConnectionIds.has(connectionId)) {
      removeFiles(connectionId);
    }
  }

  return { addFile, removeFiles };
}
