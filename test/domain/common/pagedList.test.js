import { rangeRight } from "es-toolkit";
import fc from "fast-check";

import {
  addOlderPage,
  createPagedList,
  getOldestItem,
  listItems,
  replaceNewestPage,
} from "#domain/common/pagedList";

const PAGE_SIZE = 30;

/** Returns the page that ends at `newestId`, in a list whose ids start at 1. */
function buildPage(newestId) {
  const oldestId = Math.max(1, newestId - PAGE_SIZE + 1);
  return rangeRight(oldestId, newestId + 1).map((id) => ({ id }));
}

function loadOlderPage(list, cursor = getOldestItem(list)) {
  return addOlderPage(list, { cursor, page: buildPage(cursor.id - 1) });
}

const listIds = (list) => listItems(list).map(({ id }) => id);

test("keeps the older pages when an item arrives", () => {
  const list = loadOlderPage(createPagedList(buildPage(100), PAGE_SIZE));

  const nextList = replaceNewestPage(list, buildPage(101));

  expect(listIds(nextList)).toEqual(rangeRight(41, 102));
});

test("starts again at the newest page when forty items arrive at once", () => {
  const list = loadOlderPage(createPagedList(buildPage(35), PAGE_SIZE));

  const nextList = replaceNewestPage(list, buildPage(75));

  expect(listIds(nextList)).toEqual(rangeRight(46, 76));
  expect(nextList.isComplete).toBe(false);
});

test("ignores a page that was requested before the list moved", () => {
  const list = createPagedList(buildPage(100), PAGE_SIZE);

  expect(loadOlderPage(list, { id: 20 })).toBe(list);
});

test("has no gap after any sequence of arrivals and scrolls", () => {
  const step = fc.record({ arrivalCount: fc.nat(45), pageCount: fc.nat(2) });
  const property = fc.property(fc.array(step), (steps) => {
    let newestId = 1;
    let list = createPagedList(buildPage(newestId), PAGE_SIZE);
    for (const { arrivalCount, pageCount } of steps) {
      newestId += arrivalCount;
      list = replaceNewestPage(list, buildPage(newestId));
      for (let index = 0; index < pageCount; index += 1) {
        list = loadOlderPage(list);
      }
      const oldestId = list.isComplete ? 1 : getOldestItem(list).id;
      expect(listIds(list)).toEqual(rangeRight(oldestId, newestId + 1));
    }
  });

  fc.assert(property, { seed: 5 });
});
