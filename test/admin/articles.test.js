import { range } from "es-toolkit";

import {
  buildArticleFile,
  buildTranslationFile,
  writeArticleDirectory,
} from "../support/admin/articleFiles.js";
import { createBackOffice } from "./support/backOffice.js";

const FILES = { "rest.md": buildArticleFile(), "walk.md": buildArticleFile() };

let runCommand;
let readData;

beforeEach(() => {
  ({ runCommand, readData } = createBackOffice());
});

function publishFiles(files, ...options) {
  const directory = writeArticleDirectory(files);
  return runCommand("articles", "publish", directory, ...options);
}

const readRevision = async () =>
  (await readData("syncCounters/articles"))?.revision ?? 0;

test("publish gives each article its own revision", async () => {
  const output = await publishFiles(FILES);

  expect(output).toContain("added rest\nadded walk\nPublished: 2 added");
  expect(await readData("articles/rest")).toMatchObject({
    title: "On resting",
    readingMinutes: 1,
    revision: 1,
    isDeleted: false,
  });
  expect(await readData("articles/walk")).toMatchObject({ revision: 2 });
  expect(await readRevision()).toBe(2);
});

test("publish reads content/articles by default", async () => {
  await runCommand("articles", "publish");

  expect(await readRevision()).toBeGreaterThanOrEqual(72);
});

test("publish writes only the articles that changed", async () => {
  await publishFiles(FILES);

  const output = await publishFiles({
    ...FILES,
    "walk.md": buildArticleFile({ body: "Go outside." }),
  });

  expect(output).toContain("0 added, 1 updated, 1 unchanged");
  expect(await readData("articles/walk")).toMatchObject({
    body: "Go outside.",
  });
  expect(await readRevision()).toBe(3);
});

test("publish writes more articles than one transaction holds", async () => {
  const files = range(101).map((index) => [`${index}.md`, buildArticleFile()]);

  await publishFiles(Object.fromEntries(files));

  expect(await readRevision()).toBe(101);
});

test("publish --dry-run reports the changes and writes nothing", async () => {
  const output = await publishFiles(FILES, "--dry-run");

  expect(output).toContain("Dry run, nothing written: 2 added");
  expect(await readData("articles/rest")).toBeUndefined();
});

test("publish names every invalid file and writes no valid one", async () => {
  const files = {
    ...FILES,
    "x.md": buildArticleFile({ title: null }),
    "y.md": buildArticleFile({ body: "" }),
  };

  await expect(publishFiles(files)).rejects.toThrow(
    "x.md: title is missing\n  y.md: body is empty",
  );
  expect(await readRevision()).toBe(0);
});

test("publish ignores hidden files and other file types", async () => {
  const files = { ...FILES, "._rest.md": "\0", "notes.txt": "To do" };

  expect(await publishFiles(files)).toContain("2 added");
});

test("publish refuses two files with one id", async () => {
  const files = { ...FILES, "rest.markdown": buildArticleFile() };

  await expect(publishFiles(files)).rejects.toThrow('also has the id "rest"');
});

test("publish leaves out a subdirectory", async () => {
  const files = { ...FILES, "drafts/nap.md": buildArticleFile() };

  expect(await publishFiles(files)).toContain("2 added");
});

test("publish refuses a directory without articles", async () => {
  await expect(publishFiles({})).rejects.toThrow("has no .md files");
});

test("publish stores a translation in its article's document", async () => {
  await publishFiles({ ...FILES, "rest.nl.md": buildTranslationFile() });

  expect((await readData("articles/rest")).translations).toEqual({
    nl: {
      title: "Over rusten",
      summary: "Waarom een pauze helpt.",
      body: "Rust telt ook.",
      readingMinutes: 1,
      translatedBy: "model",
    },
  });
  expect(await readRevision()).toBe(2);
});

test("publish removes a translation whose file is gone", async () => {
  await publishFiles({ ...FILES, "rest.nl.md": buildTranslationFile() });

  expect(await publishFiles(FILES)).toContain("updated rest");
  expect(await readData("articles/rest")).not.toHaveProperty("translations");
});

test("publish refuses a translation without its original", async () => {
  const files = { ...FILES, "nap.nl.md": buildTranslationFile() };

  await expect(publishFiles(files)).rejects.toThrow(
    "nap.nl.md: its original, nap.md, is missing",
  );
});

describe("after unpublish", () => {
  beforeEach(async () => {
    await publishFiles(FILES);
    await runCommand("articles", "unpublish", "rest");
  });

  test("only a tombstone with a new revision is left", async () => {
    expect(await readData("articles/rest")).toEqual({
      id: "rest",
      revision: 3,
      isDeleted: true,
    });
    expect(await readRevision()).toBe(3);
  });

  test("publish skips the article", async () => {
    const output = await publishFiles(FILES);

    expect(output).toContain("skipped rest: it was unpublished");
    expect(await readRevision()).toBe(3);
  });

  test("publish --republish restores the article", async () => {
    await publishFiles(FILES, "--republish", "rest");

    expect(await readData("articles/rest")).toMatchObject({
      title: "On resting",
      isDeleted: false,
    });
  });

  test("publish --republish can precede the directory", async () => {
    const options = ["--republish", "rest", writeArticleDirectory(FILES)];

    const output = await runCommand("articles", "publish", ...options);

    expect(output).toContain("added rest");
  });
});

test.each(["nap", "content/articles/rest.md"])(
  "unpublish refuses the unknown id %s",
  async (id) => {
    await expect(runCommand("articles", "unpublish", id)).rejects.toThrow(
      `id "${id}" does not exist in articles`,
    );
  },
);
