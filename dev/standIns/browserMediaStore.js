import { createFirestoreMediaStore } from "../../src/services/media/createFirestoreMediaStore.js";

/** The production MediaStore, with URLs that a browser can display. */
export function createBrowserMediaStore(dependencies) {
  const mediaStore = createFirestoreMediaStore(dependencies);

  async function getUrl(id, options) {
    const uri = await mediaStore.getUrl(id, options);
    const bytes = dependencies.fileSystem.readFile(uri);
    return URL.createObjectURL(new Blob([bytes]));
  }

  return { ...mediaStore, getUrl };
}
