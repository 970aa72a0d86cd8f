import { forEachInTimeSlices } from "#services/app/forEachInTimeSlices";

/** Each item takes 10 ms. `onItem` also gets the AbortController. */
function runItems(items, onItem) {
  const controller = new AbortController();
  let time = 0;
  return forEachInTimeSlices(
    items,
    (item) => {
      time += 10;
      onItem(item, controller);
    },
    { clock: { getMonotonicTime: () => time }, signal: controller.signal },
  );
}

test("lets other tasks run between slices", async () => {
  const events = [];

  await runItems([1, 2, 3], (item) => {
    events.push(item);
    queueMicrotask(() => events.push("other"));
  });

  expect(events).toEqual([1, 2, "other", "other", 3, "other"]);
});

test("stops when its signal aborts", async () => {
  const onItem = jest.fn((_, controller) => controller.abort());

  await runItems([1, 2, 3], onItem);

  expect(onItem).toHaveBeenCalledTimes(1);
});
