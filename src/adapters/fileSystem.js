import { Directory, File, FileMode, Paths } from "expo-file-system";

const APP_CACHE_DIRECTORY = "tidenote";

// The output directories of expo's pickers, image manipulator and printer.
const MODULE_CACHE_DIRECTORIES = [
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "Print",
];

function removeIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

export const fileSystem = {
  /** Each of `pathSegments` must be a plain name that is safe in a path. */
  getCacheUri(...pathSegments) {
    return new File(Paths.cache, APP_CACHE_DIRECTORY, ...pathSegments).uri;
  },

  async hasFile(uri) {
    return new File(uri).exists;
  },

  async getSize(uri) {
    return new File(uri).size;
  },

  async readBytes(uri, { offset, length }) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(Math.min(length, handle.size - offset));
    } finally {
      handle.close();
    }
  },

  /** Creates an empty file and its directories, replacing an existing file. */
  async createFile(uri) {
    new File(uri).create({ intermediates: true, overwrite: true });
  },

  async appendBytes(uri, bytes) {
    new File(uri).write(bytes, { append: true });
  },

  async moveFile(sourceUri, destinationUri) {
    await new File(sourceUri).move(new File(destinationUri), {
      overwrite: true,
    });
  },

  async removeFile(uri) {
    removeIfExists(new File(uri));
  },

  async clearCache() {
    for (const name of [APP_CACHE_DIRECTORY, ...MODULE_CACHE_DIRECTORIES]) {
      removeIfExists(new Directory(Paths.cache, name));
    }
  },
};
