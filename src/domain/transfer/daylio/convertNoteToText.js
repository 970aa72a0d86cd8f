import { compact } from "es-toolkit";
import { Parser } from "htmlparser2";

const BLOCK_TAGS = [
  "p",
  "div",
  "ul",
  "ol",
  "li",
  "blockquote",
  "h1",
  "h2",
  "h3",
];
const INLINE_TAGS = [
  "br",
  "b",
  "strong",
  "i",
  "em",
  "u",
  "s",
  "strike",
  "del",
  "span",
  "font",
];
const TAG_NAME = [...BLOCK_TAGS, ...INLINE_TAGS].join("|");
const TAG_ATTRIBUTE = `\\s+[\\w-]+=(?:"[^"<]*"|'[^'<]*')`;

// Older notes are plain text, where "<3", "<sigh>" and "R&B" are not markup.
const LITERAL_BRACKET = new RegExp(
  `<(?!/?(?:${TAG_NAME})(?:${TAG_ATTRIBUTE})*\\s*/?>)`,
  "gi",
);
const LITERAL_AMPERSAND = /&(?!#?\w+;)/g;

/** Removes a note's formatting tags, and keeps its text, lines and bullets. */
function convertNoteToText(note) {
  const lines = [""];

  function appendText(text) {
    lines[lines.length - 1] += text;
  }

  function appendBlockBreak(tagName) {
    if (BLOCK_TAGS.includes(tagName) && lines.at(-1).trim() !== "") {
      lines.push("");
    }
  }

  function handleOpenTag(tagName) {
    appendBlockBreak(tagName);
    if (tagName === "br") {
      lines.push("");
    } else if (tagName === "li") {
      appendText("• ");
    }
  }

  new Parser({
    ontext: appendText,
    onopentag: handleOpenTag,
    onclosetag: appendBlockBreak,
  }).end(
    note.replace(LITERAL_AMPERSAND, "&amp;").replace(LITERAL_BRACKET, "&lt;"),
  );
  return lines.join("\n").trim();
}

/** Returns an entry's text, with its `title` as the first paragraph. */
export function joinNote(title, note) {
  return compact([title.trim(), convertNoteToText(note)]).join("\n\n");
}
