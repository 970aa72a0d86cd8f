import { listMessages } from "#domain/chat/messageHistory";

const HISTORY = [{ id: 2 }, { id: 1 }];

test("lists an unsent message before the history", () => {
  expect(listMessages(HISTORY, [{ id: 3 }])).toEqual([{ id: 3 }, ...HISTORY]);
});

test("lists an unsent message that the server has once, in the server's order", () => {
  const messages = listMessages(HISTORY, [{ id: 1, state: "failed" }]);

  expect(messages).toEqual(HISTORY);
});
