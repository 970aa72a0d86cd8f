import { keyValueStorage } from "#adapters/keyValueStorage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);

test("lists a value until it is removed", async () => {
  await keyValueStorage.setItem("settings", "value");
  expect(await keyValueStorage.getAllKeys()).toContain("settings");

  await keyValueStorage.multiRemove(["settings"]);

  expect(await keyValueStorage.getAllKeys()).not.toContain("settings");
});

test("refuses a value that Android could not read, and keeps the earlier one", async () => {
  await keyValueStorage.setItem("drafts", "earlier");

  await expect(
    keyValueStorage.setItem("drafts", "a".repeat(2_000_001)),
  ).rejects.toThrow("exceeds MAX_VALUE_LENGTH");

  expect(await keyValueStorage.multiGet(["drafts"])).toEqual([
    ["drafts", "earlier"],
  ]);
});
