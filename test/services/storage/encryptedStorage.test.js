import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";

import { createMemoryKeyStore } from "../../fakes/memoryKeyStore.js";
import { createMemoryKeyValueStorage } from "../../fakes/memoryKeyValueStorage.js";

let keyValueStorage;
let keyStore;

function openStorage(namespace = "user") {
  return createEncryptedStorage({ keyValueStorage, keyStore, namespace });
}

beforeEach(() => {
  keyValueStorage = createMemoryKeyValueStorage();
  keyStore = createMemoryKeyStore();
});

test("reads a value back after a restart", async () => {
  await openStorage().setItem("note", { text: "Café 🌊 海" });

  expect(await openStorage().getItem("note")).toEqual({ text: "Café 🌊 海" });
});

test("uses one key for concurrent first writes", async () => {
  const storage = openStorage();

  await Promise.all([storage.setItem("a", 1), storage.setItem("b", 2)]);

  expect(await openStorage().getItems(["a", "b", "c"])).toEqual([1, 2, null]);
});

test("keeps the key when the key store throws once", async () => {
  await openStorage().setItem("note", "text");
  const storage = openStorage();
  jest
    .spyOn(keyStore, "getItemAsync")
    .mockRejectedValueOnce(new Error("Keychain is locked"));

  await expect(storage.getItem("note")).rejects.toThrow("Keychain is locked");

  expect(await storage.getItem("note")).toBe("text");
});

test("removes only the values whose key is missing", async () => {
  await openStorage("first").setItem("note", "text");
  await openStorage("second").setItem("note", "text");

  keyStore.values.delete("tidenote.first");

  expect(await openStorage("first").getItem("note")).toBeNull();
  expect([...keyValueStorage.values.keys()]).toEqual(["second:note"]);
});

test("destroys the values and the key of its own namespace only", async () => {
  await openStorage("first").setItem("note", "text");
  await openStorage("second").setItem("note", "text");

  await openStorage("first").destroy();

  expect([...keyValueStorage.values.keys()]).toEqual(["second:note"]);
  expect([...keyStore.values.keys()]).toEqual(["tidenote.second"]);
});
