import {
  createDragController,
  getRowOffset,
} from "#hooks/tasks/createDragController";

import { createTestClock } from "../../fakes/testClock.js";

const HEIGHTS_BY_ID = { a: 50, b: 100, c: 50, d: 50 };

let clock;

beforeEach(() => {
  clock = createTestClock();
});

function runAutoScrollSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    clock.advance(clock.listTimerDelays()[0]);
  }
}

function startDrag(fromIndex) {
  const controller = createDragController(clock);
  const scrollTo = jest.fn(({ y }) => controller.setScrollOffset(y));
  controller.setScrollView({ scrollTo });
  for (const [id, height] of Object.entries(HEIGHTS_BY_ID)) {
    controller.setRowHeight(id, height);
  }
  controller.startDrag(Object.keys(HEIGHTS_BY_ID), fromIndex);
  return { controller, scrollTo };
}

test.each([
  [0, 49, 0],
  [0, 51, 1],
  [0, 999, 3],
  [3, -60, 2],
  [3, -999, 0],
])("row %i, moved by %i, drops at %i", (fromIndex, translation, toIndex) => {
  const { controller } = startDrag(fromIndex);

  controller.updateDrag({ translation });

  expect(controller.endDrag()).toMatchObject({ fromIndex, toIndex });
});

test("the rows that were passed shift by the dragged row's height", () => {
  const { controller } = startDrag(0);

  controller.updateDrag({ translation: 140 });

  const { drag } = controller.store.getState();
  const offsets = [0, 1, 2, 3].map((index) => getRowOffset(drag, index));
  expect(offsets).toEqual([140, -50, -50, 0]);
});

test("a row held at the edge scrolls the view until it is the last", () => {
  const { controller, scrollTo } = startDrag(0);

  controller.updateDrag({ translation: 20, scrollDirection: 1 });
  runAutoScrollSteps(300);

  expect(controller.endDrag().toIndex).toBe(3);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 160, animated: false });
  expect(clock.listTimerDelays()).toEqual([]);
});

test("a row that is dragged away from the edge does not scroll the view", () => {
  const { controller, scrollTo } = startDrag(2);

  controller.updateDrag({ translation: -20, scrollDirection: 1 });
  runAutoScrollSteps(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
