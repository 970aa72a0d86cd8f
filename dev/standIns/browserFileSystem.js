import { createMemoryFileSystem } from "./memoryFileSystem.js";

/** The memory file system, which also reads the files of a browser's pickers. */
export function createBrowserFileSystem() {
  const fileSystem = createMemoryFileSystem();

  function addPickedFileSupport(read) {
    return async (uri, ...parameters) => {
      if (/^(blob|data):/.test(uri) && !(await fileSystem.hasFile(uri))) {
        const response = await fetch(uri);
        fileSystem.writeFile(uri, new Uint8Array(await response.arrayBuffer()));
      }
      return read(uri, ...parameters);
    };
  }

  return {
    ...fileSystem,
    getSize: addPickedFileSupport(fileSystem.getSize),
    readBytes: addPickedFileSupport(fileSystem.readBytes),
  };
}
