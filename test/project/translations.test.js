import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";

import { flattenObject, mapValues, uniq } from "es-toolkit";

const PLURAL_SUFFIX = /_(zero|one|other)$/;
// A quoted key, or the literal start of a template: `types.${type}`.
const KEY = '["`]((?:\\w+:)?[\\w.-]+)(?:"|\\$\\{)';

/** Returns a language's texts by "namespace:key". */
function readTexts(language) {
  const directory = join("src/locales", language);
  const entries = readdirSync(directory).flatMap((fileName) => {
    const texts = JSON.parse(readFileSync(join(directory, fileName), "utf8"));
    return Object.entries(flattenObject(texts)).map(([key, text]) => [
      `${basename(fileName, ".json")}:${key}`,
      text,
    ]);
  });
  return Object.fromEntries(entries);
}

/** Returns what `pattern` captures in src/, each with its file's namespace. */
function findReferences(pattern) {
  return readdirSync("src", { recursive: true })
    .filter((path) => /\.jsx?$/.test(path))
    .flatMap((path) => {
      const source = readFileSync(join("src", path), "utf8");
      const [, namespace] = /useTranslation\("(\w+)"\)/.exec(source) ?? [];
      return [...source.matchAll(new RegExp(pattern, "g"))].map(([, key]) =>
        key.includes(":") ? key : `${namespace}:${key}`,
      );
    });
}

function isReferenceTo(reference, key) {
  return reference.endsWith(".")
    ? key.startsWith(reference)
    : key === reference;
}

function listPlaceholders(text) {
  return uniq(text.match(/(?<=\{\{)\w+/g) ?? []).sort();
}

const englishTexts = readTexts("en");
const definedKeys = uniq(
  Object.keys(englishTexts).map((key) => key.replace(PLURAL_SUFFIX, "")),
);

test("Dutch has the same keys and placeholders as English", () => {
  expect(mapValues(readTexts("nl"), listPlaceholders)).toEqual(
    mapValues(englishTexts, listPlaceholders),
  );
});

test("every key that the code translates is defined", () => {
  const namespaces = uniq(definedKeys.map((key) => key.split(":")[0]));
  const references = [
    ...findReferences(`\\bt\\(\\s*${KEY}`),
    ...findReferences(`"((?:${namespaces.join("|")}):[\\w.-]+)"`),
  ];

  const missingKeys = references.filter(
    (reference) => !definedKeys.some((key) => isReferenceTo(reference, key)),
  );

  expect(missingKeys).toEqual([]);
});

test("every defined key is used", () => {
  const references = findReferences(KEY);

  const unusedKeys = definedKeys.filter(
    (key) => !references.some((reference) => isReferenceTo(reference, key)),
  );

  expect(unusedKeys).toEqual([]);
});
