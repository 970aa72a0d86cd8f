import {
  hasWriteConflict,
  renderNotesFile,
  selectOwnNoteText,
} from "#domain/sessionNotes/sessionNotes";

const EARLIER = "2027-02-10T12:00:00.000Z";
const LATER = "2027-02-10T12:00:01.000Z";

describe("selectOwnNoteText", () => {
  const lastCommit = { text: "Sleep well", replacedUpdatedAt: EARLIER };

  test("ignores an echo while there is a draft", () => {
    const draft = { text: "Sleep well tonight" };
    const serverNote = { text: "Sleep well", updatedAt: LATER };
    expect(selectOwnNoteText({ draft, lastCommit, serverNote })).toBe(
      draft.text,
    );
  });

  test("ignores a snapshot from before the last commit", () => {
    const serverNote = { text: "Sleep", updatedAt: EARLIER };
    expect(selectOwnNoteText({ lastCommit, serverNote })).toBe("Sleep well");
  });

  test("keeps a new note's text until its first snapshot", () => {
    expect(selectOwnNoteText({ lastCommit, serverNote: null })).toBe(
      "Sleep well",
    );
  });

  test("takes a later edit from the author's other device", () => {
    const serverNote = { text: "Get up at 7", updatedAt: LATER };
    expect(selectOwnNoteText({ lastCommit, serverNote })).toBe("Get up at 7");
  });
});

test.each([
  ["a version that this device knows", "Run", false],
  ["text that the draft contains", "Walk", false],
  ["text from another device", "Swim", true],
])("hasWriteConflict for %s", (_name, serverText, expected) => {
  const draft = { text: "Walk daily", knownTexts: ["Run"] };
  expect(hasWriteConflict(draft, serverText)).toBe(expected);
});

test("the notes file omits blank sections", () => {
  const fileText = renderNotesFile([
    { heading: "Agenda", text: " " },
    { heading: "Sam", text: "Sleep" },
  ]);
  expect(fileText).toBe("Sam\n---\nSleep\n");
});

test("the notes file keeps markup as text", () => {
  const fileText = renderNotesFile([
    { heading: "Robin", text: "<img src=x> **stars** {{name}}\n" },
    { heading: "Sam", text: "Café 🌊" },
  ]);
  expect(fileText).toBe(
    "Robin\n-----\n<img src=x> **stars** {{name}}\n\nSam\n---\nCafé 🌊\n",
  );
});
