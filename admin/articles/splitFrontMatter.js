import matter from "gray-matter";

// gray-matter takes a word after the first "---" as the name of a parser, and
// evaluates "---js" as code. This pattern admits only its default, safe YAML.
const FRONT_MATTER_PATTERN = /^---[ \t]*\n(?:.*\n)*?---[ \t]*(?:\n|$)/;
const UNQUOTED_DATE_PATTERN = /^(publishedAt *:[ \t]+)(\d\S*)/m;

// Valid YAML whose value is not the text that the editor sees.
const AMBIGUOUS_VALUES = [
  {
    pattern: /^(title|summary) *:[ \t]+[^"'\s].*[ \t]#/m,
    cause: 'has a "#", which starts a comment',
  },
  {
    pattern: /^(\w+) *:[ \t]+[“‘].*[”’][ \t]*$/m,
    cause: "is in curly quotes",
  },
];

function parseYaml(block) {
  try {
    // YAML's own date type would turn 30 February into 2 March. Passing
    // options turns off a cache that hides the error of a repeated input.
    return matter(block.replace(UNQUOTED_DATE_PATTERN, '$1"$2"'), {}).data;
  } catch (error) {
    throw new Error(
      `front matter is not valid YAML near line ${error.mark.line + 1} (${error.reason}). Put text with a colon in double quotes`,
    );
  }
}

/** Returns `{ frontMatter, body }` of markdown `text` with LF line endings. */
export function splitFrontMatter(text) {
  const [block] = FRONT_MATTER_PATTERN.exec(text) ?? [];
  if (!block) {
    throw new Error(
      'the file must start with YAML front matter between two lines of only "---"',
    );
  }
  for (const { pattern, cause } of AMBIGUOUS_VALUES) {
    const [, key] = pattern.exec(block) ?? [];
    if (key) {
      throw new Error(`${key} ${cause}: put it in straight double quotes`);
    }
  }
  return { frontMatter: parseYaml(block), body: text.slice(block.length) };
}
