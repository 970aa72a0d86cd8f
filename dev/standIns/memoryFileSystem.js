import { sumBy } from "es-toolkit";

const CACHE_URI = "file:///cache";

function concatenateBytes(parts) {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** The `fileSystem` adapter in memory, plus `readFile`, `writeFile`, `listUris`. */
export function createMemoryFileSystem() {
  const partsByUri = new Map();

  function getParts(uri) {
    if (!partsByUri.has(uri)) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return partsByUri.get(uri);
  }

  function readFile(uri) {
    if (getParts(uri).length !== 1) {
      partsByUri.set(uri, [concatenateBytes(getParts(uri))]);
    }
    return getParts(uri)[0];
  }

  const listUris = () => [...partsByUri.keys()];

  return {
    readFile,
    listUris,
    writeFile: (uri, bytes) => void partsByUri.set(uri, [bytes]),

    getCacheUri: (...pathSegments) => [CACHE_URI, ...pathSegments].join("/"),
    hasFile: async (uri) => partsByUri.has(uri),
    getSize: async (uri) => readFile(uri).length,
    readBytes: async (uri, { offset, length }) =>
      readFile(uri).slice(offset, offset + length),
    createFile: async (uri) => void partsByUri.set(uri, []),
    appendBytes: async (uri, bytes) => void getParts(uri).push(bytes),
    removeFile: async (uri) => void partsByUri.delete(uri),
    async moveFile(sourceUri, destinationUri) {
      partsByUri.set(destinationUri, getParts(sourceUri));
      partsByUri.delete(sourceUri);
    },
    async clearCache() {
      listUris()
        .filter((uri) => uri.startsWith(CACHE_URI))
        .forEach((uri) => partsByUri.delete(uri));
    },
  };
}
