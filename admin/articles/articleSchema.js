import { uniq } from "es-toolkit";
import { z } from "zod";

import { ARTICLE_CATEGORIES, isAllowedLink } from "#domain/article";
import { BUILT_IN_FEELINGS } from "#domain/feelings";

const MAX_TITLE_LENGTH = 100;
const MAX_SUMMARY_LENGTH = 200;
const MAX_BODY_LENGTH = 20_000;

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

const frontMatterSchema = z.strictObject(
  {
    title: createLineSchema(MAX_TITLE_LENGTH),
    summary: createLineSchema(MAX_SUMMARY_LENGTH),
    category: createKeySchema(ARTICLE_CATEGORIES),
    feelings: z
      .array(createKeySchema(BUILT_IN_FEELINGS), {
        error: createTypeError("a list such as [sad, tired] or []"),
      })
      .transform((feelings) => uniq(feelings)),
    publishedAt: z.iso
      .date({ error: createTypeError("a date in the form YYYY-MM-DD") })
      .transform((date) => new Date(date).toISOString()),
  },
  {
    error: ({ keys }) =>
      keys
        ? `has unknown keys: ${keys.join(", ")}`
        : 'is not a list of "key: value" lines',
  },
);

export const articleFileSchema = z.object({
  frontMatter: frontMatterSchema,
  body: createRequiredTextSchema(MAX_BODY_LENGTH).superRefine(checkBody),
});
