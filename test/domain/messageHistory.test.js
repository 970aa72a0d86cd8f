import { rangeRight } from "es-toolkit";
import fc from "fast-check";

import {
  addConfirmedMessage,
  addOlderPage,
  createHistory,
  getOldestMessage,
  listMessages,
  MESSAGE_PAGE_SIZE,
  replaceNewestPage,
} from "#domain/messageHistory";

/** Returns the page that ends at `newestId`, in a chat whose ids start at 1. */
function buildPage(newestId) {
  const oldestId = Math.max(1, newestId - MESSAGE_PAGE_SIZE + 1);
  return rangeRight(oldestId, newestId + 1).map((id) => ({ id }));
}

function loadOlderPage(history, cursor = getOldestMessage(history)) {
  return addOlderPage(history, { cursor, page: buildPage(cursor.id - 1) });
}

const listIds = (history) => listMessages(history, []).map(({ id }) => id);

test("keeps the older pages when a message arrives", () => {
  const history = loadOlderPage(createHistory(buildPage(100)));

  const nextHistory = replaceNewestPage(history, buildPage(101));

  expect(listIds(nextHistory)).toEqual(rangeRight(41, 102));
});

test("starts again at the newest page when forty messages arrive at once", () => {
  const history = loadOlderPage(createHistory(buildPage(35)));

  const nextHistory = replaceNewestPage(history, buildPage(75));

  expect(listIds(nextHistory)).toEqual(rangeRight(46, 76));
  expect(nextHistory.isComplete).toBe(false);
});

test("ignores a page that was requested before the history moved", () => {
  const history = createHistory(buildPage(100));

  expect(loadOlderPage(history, { id: 20 })).toBe(history);
});

test("shows a confirmed message before the live page has it", () => {
  const history = addConfirmedMessage(createHistory(buildPage(2)), { id: 3 });

  expect(listIds(history)).toEqual([3, 2, 1]);
});

test("lists an unsent message that the server has once, in the server's order", () => {
  const page = buildPage(2);

  const messages = listMessages(createHistory(page), [
    { id: 1, state: "failed" },
  ]);

  expect(messages).toEqual(page);
});

test("has no gap after any sequence of arrivals and scrolls", () => {
  const step = fc.record({ arrivalCount: fc.nat(45), pageCount: fc.nat(2) });
  const property = fc.property(fc.array(step), (steps) => {
    let newestId = 1;
    let history = createHistory(buildPage(newestId));
    for (const { arrivalCount, pageCount } of steps) {
      newestId += arrivalCount;
      history = replaceNewestPage(history, buildPage(newestId));
      for (let index = 0; index < pageCount; index += 1) {
        history = loadOlderPage(history);
      }
      const oldestId = history.isComplete ? 1 : getOldestMessage(history).id;
      expect(listIds(history)).toEqual(rangeRight(oldestId, newestId + 1));
    }
  });

  fc.assert(property, { seed: 5 });
});
