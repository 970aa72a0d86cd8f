import { uniq } from "es-toolkit";
import { z } from "zod";

import { ARTICLE_CATEGORIES, isAllowedLink } from "#domain/library/article";
import { ARTICLE_EXERCISES } from "#domain/library/articleExercises";
import { BUILT_IN_FEELINGS } from "#domain/journal/feelings";

const MAX_TITLE_LENGTH = 100;
const MAX_SUMMARY_LENGTH = 200;
const MAX_BODY_LENGTH = 20_000;
const MAX_KEYWORD_LENGTH = 50;
const MAX_KEYWORD_COUNT = 40;

const IMAGE_PATTERN = /!\[[^\]]*\][([]/;
// Captures the URL of [text](url), of a "[label]: url" line, and of <url>.
const LINK_PATTERN = /(?:\]\(\s*<?|^\[.+\]:\s*<?|<(?=\w+:))([^\s)>]*)/gm;

function createTypeError(expectation) {
  return ({ input }) =>
    input === undefined || input === null
      ? "is missing"
      : `${JSON.stringify(input)} is not ${expectation}`;
}

function createRequiredTextSchema(maxLength) {
  return z
    .string({ error: createTypeError("text: put it in double quotes") })
    .trim()
    .min(1, "is empty")
    .max(maxLength, {
      error: `is longer than ${maxLength} characters`,
      abort: true,
    });
}

function createLineSchema(maxLength) {
  return createRequiredTextSchema(maxLength).transform((text) =>
    text.replace(/\s+/g, " "),
  );
}

function createKeySchema(keys) {
  const error = createTypeError(`one of ${keys.join(", ")}`);
  return z.string({ error }).trim().toLowerCase().pipe(z.enum(keys, { error }));
}

function checkBody(body, context) {
  if (IMAGE_PATTERN.test(body)) {
    context.addIssue("has an image, which the app does not load");
  }
  for (const [, url] of body.matchAll(LINK_PATTERN)) {
    if (!isAllowedLink(url)) {
      context.addIssue(`links to "${url}", which is not an https or tel URL`);
    }
  }
}

const TEXT_FIELDS = {
  title: createLineSchema(MAX_TITLE_LENGTH),
  summary: createLineSchema(MAX_SUMMARY_LENGTH),
  keywords: z
    .array(createLineSchema(MAX_KEYWORD_LENGTH), {
      error: createTypeError("a list such as [sleep, lying awake]"),
    })
    .max(MAX_KEYWORD_COUNT, `has more than ${MAX_KEYWORD_COUNT} items`)
    .optional(),
};

function createFileSchema(fields) {
  return z.object({
    frontMatter: z.strictObject(
      { ...TEXT_FIELDS, ...fields },
      {
        error: ({ keys }) =>
          keys
            ? `has unknown keys: ${keys.join(", ")}`
            : 'is not a list of "key: value" lines',
      },
    ),
    body: createRequiredTextSchema(MAX_BODY_LENGTH).superRefine(checkBody),
  });
}

export const articleFileSchema = createFileSchema({
  category: createKeySchema(ARTICLE_CATEGORIES),
  feelings: z
    .array(createKeySchema(BUILT_IN_FEELINGS), {
      error: createTypeError("a list such as [sad, tired] or []"),
    })
    .transform((feelings) => uniq(feelings)),
  publishedAt: z.iso
    .date({ error: createTypeError("a date in the form YYYY-MM-DD") })
    .transform((date) => new Date(date).toISOString()),
  exercise: createKeySchema(ARTICLE_EXERCISES).optional(),
});

export const translationFileSchema = createFileSchema({
  translatedBy: createKeySchema(["model", "person"]),
});

export const ARTICLE_FORMAT_HELP = `
Front matter of ID.md, in YAML. No other key is allowed.
  title        up to ${MAX_TITLE_LENGTH} characters, in straight double quotes
  summary      up to ${MAX_SUMMARY_LENGTH} characters, in straight double quotes
  category     ${ARTICLE_CATEGORIES.join(", ")}
  feelings     [] or a list, most relevant first, of ${BUILT_IN_FEELINGS.join(", ")}
  publishedAt  YYYY-MM-DD; orders a category, and does not delay publication
  keywords     optional: up to ${MAX_KEYWORD_COUNT} search phrases, which are never shown
  exercise     optional: adds a button for one of ${ARTICLE_EXERCISES.join(", ")}

A translation, ID.nl.md, has only title, summary, keywords and translatedBy:
"person", or "model", which the app labels.

The body is markdown of up to ${MAX_BODY_LENGTH} characters, with https and tel links.
HTML shows as text. Images are refused: a request would identify the reader.
Subdirectories are ignored.`;
