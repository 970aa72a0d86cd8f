import { parseArticle } from "../../admin/articles/parseArticle.js";
import {
  buildArticleFile,
  buildTranslationFile,
} from "../support/admin/articleFiles.js";

const parseFile = (content) => parseArticle("rest.md", Buffer.from(content));
const parseFields = (fields) => parseFile(buildArticleFile(fields));

const BODY = "## At the café\n\nSit down.\nBreathe out.";
const FILE = buildArticleFile({ feelings: "[tired, sad]", body: BODY });

test("reads an article, and takes its id from the file name", () => {
  expect(parseFile(FILE)).toStrictEqual({
    id: "rest",
    title: "On resting",
    summary: "Why a pause helps.",
    category: "sleep",
    feelings: ["tired", "sad"],
    publishedAt: "2027-01-07T00:00:00.000Z",
    body: BODY,
    readingMinutes: 1,
  });
});

test.each([
  [200, 1],
  [201, 2],
  [900, 5],
])("%i words take %i minutes", (wordCount, expectedMinutes) => {
  const body = "- word\n".repeat(wordCount);

  expect(parseFields({ body }).readingMinutes).toBe(expectedMinutes);
});

test.each([
  ["a BOM and CRLF", `\ufeff${FILE.replaceAll("\n", "\r\n")}`],
  ["CR line endings", FILE.replaceAll("\n", "\r")],
  ["blank lines first", `\n\n${FILE}`],
  ["trailing spaces", FILE.replaceAll("\n", " \n")],
  ["no-break spaces", FILE.replaceAll(" ", "\u00a0")],
  ["decomposed accents", FILE.normalize("NFD")],
  ["a quoted date", FILE.replace("2027-01-07", '"2027-01-07"')],
  ["a capital in the category", FILE.replace("sleep", "Sleep")],
  ["a repeated feeling", FILE.replace("sad]", "sad, Tired]")],
])("a file with %s gives the same article", (_, content) => {
  expect(parseFile(content)).toEqual(parseFile(FILE));
});

test.each([
  ["a line break of two spaces", "First line  \nSecond line"],
  ["https and tel links", "[Site](https://example.org), [line](tel:113)"],
  ["a horizontal rule", "Before\n\n---\n\nAfter"],
])("keeps %s in the body", (_, body) => {
  expect(parseFields({ body }).body).toBe(body);
});

test.each([
  [{ title: null }, "title is missing"],
  [{ title: "x".repeat(101) }, "title is longer than 100 characters"],
  [{ title: "1984" }, "title 1984 is not text"],
  [{ title: "Sleep: a guide" }, "not valid YAML near line 2"],
  [{ title: "Rule #1" }, 'title has a "#"'],
  [{ title: "“On resting”" }, "title is in curly quotes"],
  [{ category: "slep" }, 'category "slep" is not one of low-mood,'],
  [{ feelings: "[sad, glum]" }, 'feelings "glum" is not one of calm,'],
  [{ feelings: "sad, tired" }, 'feelings "sad, tired" is not a list'],
  [{ publishedAt: "2027-02-30" }, 'publishedAt "2027-02-30" is not a date'],
  [{ publishedAt: "01/02/2027" }, 'publishedAt "01/02/2027" is not a date'],
  [{ keywords: "nap, rest" }, 'keywords "nap, rest" is not a list'],
  [{ keywords: "[nap, 113]" }, "keywords 113 is not text"],
  [{ keywords: `[${"nap,".repeat(41)}]` }, "keywords has more than 40 items"],
  [{ exercise: "yoga" }, 'exercise "yoga" is not one of thought-record,'],
  [{ draft: "true" }, "unknown keys: draft"],
  [{ body: " " }, "body is empty"],
  [{ body: "![Sea](https://example.org/sea.png)" }, "body has an image"],
  [{ body: "[Site](http://example.org)" }, 'links to "http://example.org"'],
  [{ body: "[Site]\n\n[Site]: www.example.org" }, 'links to "www.example.org"'],
])("refuses %j", (fields, expectedMessage) => {
  expect(() => parseFields(fields)).toThrow(expectedMessage);
});

test.each([
  ["no content", "", "the file is empty"],
  ["no front matter", "# Rest", "must start with YAML front matter"],
  ["unclosed front matter", "---\ntitle: Rest\n", "between two lines"],
  ["UTF-16", Buffer.from(`\ufeff${FILE}`, "utf16le"), "not UTF-8"],
  ["Windows-1252", Buffer.from(FILE, "latin1"), "not UTF-8"],
  ["a NUL byte", `${FILE}\0`, "NUL byte"],
  ["a long body", FILE + "x".repeat(20_000), "longer than 20000 characters"],
  ["a megabyte", FILE + "x".repeat(1_000_000), "larger than 100000 bytes"],
])("refuses a file with %s", (_, content, expectedMessage) => {
  expect(() => parseFile(content)).toThrow(expectedMessage);
});

test("reads keywords and an exercise", () => {
  const fields = { keywords: "[nap, can't sleep]", exercise: "Breathing" };

  expect(parseFields(fields)).toMatchObject({
    keywords: ["nap", "can't sleep"],
    exercise: "breathing",
  });
});

test.each([
  ["rest.de.md", {}, '"de" in the file name is not a translation language'],
  ["rest.en.md", {}, '"en" in the file name is not a translation language'],
  ["rest.nl.md", { translatedBy: null }, "translatedBy is missing"],
  ["rest.nl.md", { category: "sleep" }, "unknown keys: category"],
  ["rest.nl.md", { body: "[Site](http://example.org)" }, "body links to"],
])(
  "refuses the translation %s with %j",
  (fileName, fields, expectedMessage) => {
    const bytes = Buffer.from(buildTranslationFile(fields));

    expect(() => parseArticle(fileName, bytes)).toThrow(expectedMessage);
  },
);

test("refuses a file name that is not an id", () => {
  expect(() => parseArticle("On resting.md", Buffer.from(FILE))).toThrow(
    "lower-case letters, digits and dashes",
  );
});

test.each([
  "---js\n{ title: (globalThis.isEvaluated = true) }\n---\nText",
  "--- JavaScript\r\n{ title: (globalThis.isEvaluated = true) }\r\n---\r\nText",
  '---\ntitle: !!js/function "function () { globalThis.isEvaluated = true }"\n---\nText',
])("never evaluates the front matter of %j", (content) => {
  expect(() => parseFile(content)).toThrow("YAML");
  expect(globalThis.isEvaluated).toBeUndefined();
});
