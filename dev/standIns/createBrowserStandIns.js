import { createMemoryFileSystem } from "./memoryFileSystem.js";
import { TextDatePicker } from "./TextDatePicker.jsx";

const localStorageKeyStore = {
  getItemAsync: async (name) => localStorage.getItem(name),
  setItemAsync: async (name, value) => localStorage.setItem(name, value),
  deleteItemAsync: async (name) => localStorage.removeItem(name),
};

/** Returns the adapters for what a browser lacks. */
export function createBrowserStandIns() {
  return {
    keyStore: localStorageKeyStore,
    fileSystem: createMemoryFileSystem(),
    DatePicker: TextDatePicker,
  };
}
