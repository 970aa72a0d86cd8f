import { act, renderHook } from "@testing-library/react-native";

import { useRecord } from "#hooks/collections/useRecord";
import { useRecords } from "#hooks/collections/useRecords";
import { createLocalCollection } from "#services/collections/createLocalCollection";

import { createCoreAdapters } from "../../support/app/testDevice.js";
import { createTestStorage, throwStorageError } from "./testStorage.js";

function createNotes() {
  const { storage, keyValueStorage } = createTestStorage();
  const notes = createLocalCollection({
    ...createCoreAdapters(),
    storage,
    name: "notes",
    definition: { shardCount: 1 },
  });
  return { notes, keyValueStorage };
}

test("useRecords goes from loading to error, and to ready after retry", async () => {
  const { notes, keyValueStorage } = createNotes();
  const { result } = renderHook(() => useRecords(notes));
  expect(result.current.status).toBe("loading");

  keyValueStorage.beforeRead = throwStorageError;
  await act(notes.load);
  expect(result.current.status).toBe("error");

  keyValueStorage.beforeRead = null;
  await act(result.current.retry);
  expect(result.current.status).toBe("ready");
});

test("useRecords returns a saved record", async () => {
  const { notes } = createNotes();
  const { result } = renderHook(() => useRecords(notes));

  await act(() => notes.save({ id: "a" }));

  expect(result.current.data).toMatchObject([{ id: "a" }]);
});

test("useRecord renders again only for its own record", async () => {
  const { notes } = createNotes();
  await notes.load();
  const useNote = jest.fn(function useNote() {
    return useRecord(notes, "a");
  });
  const { result } = renderHook(useNote);

  await act(() => notes.save({ id: "b" }));
  expect(useNote).toHaveBeenCalledTimes(1);

  await act(() => notes.save({ id: "a", text: "One" }));
  expect(result.current.data.text).toBe("One");
});
