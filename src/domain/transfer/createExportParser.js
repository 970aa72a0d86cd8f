import { JSONParser, TokenType } from "@streamparser/json";

import { isStarterActivity } from "#domain/activities/activities";
import { ImportFileError } from "#domain/transfer/importErrors";
import { MAX_JSON_DEPTH, MAX_VALUE_COUNT } from "#domain/transfer/importLimits";

const REQUIRED_KEYS = ["format", "version", "registrations"];
export const IMPORTED_KEYS = [...REQUIRED_KEYS, "activities"];
const DEPTH_CHANGES_BY_TOKEN = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};

const hasOwnActivity = (record) =>
  Array.isArray(record?.activities) &&
  !record.activities.every(isStarterActivity);

/** A format 1 export has no `activities`, so they are awaited only if in use. */
function hasImportedKeys(document) {
  return (
    REQUIRED_KEYS.every((key) => key in document) &&
    ("activities" in document ||
      ![document.registrations].flat().some(hasOwnActivity))
  );
}

/**
 * Returns a streaming parser that collects the IMPORTED_KEYS of a JSON export
 * in `document`, in any order, and retains no other value.
 */
export function createExportParser() {
  const parser = new JSONParser({
    paths: IMPORTED_KEYS.map((key) => `$.${key}`),
    keepStack: false,
  });
  const document = {};
  let depth = 0;
  let valueCount = 0;
  let previousValue = null;
  let topLevelKey = null;

  parser.onValue = ({ key, value }) => {
    document[key] = value;
  };
  parser.onToken = ({ token, value }) => {
    depth += DEPTH_CHANGES_BY_TOKEN[token] ?? 0;
    if (depth === 1 && token === TokenType.COLON) {
      topLevelKey = previousValue;
    }
    previousValue = value;
    const startsValue =
      token === TokenType.COMMA || DEPTH_CHANGES_BY_TOKEN[token] === 1;
    if (startsValue && IMPORTED_KEYS.includes(topLevelKey)) {
      valueCount += 1;
    }
    if (valueCount > MAX_VALUE_COUNT) {
      throw new ImportFileError("too-many-values", { limit: MAX_VALUE_COUNT });
    }
    if (depth > MAX_JSON_DEPTH) {
      throw new ImportFileError("unknown-json");
    }
  };

  function writeText(text) {
    try {
      parser.write(text);
    } catch (error) {
      // The parser's own message quotes the user's text.
      throw error instanceof ImportFileError
        ? error
        : new ImportFileError("invalid-json");
    }
  }

  return {
    document,
    writeText,
    getTopLevelKey: () => topLevelKey,
    isComplete: () => parser.isEnded || hasImportedKeys(document),
  };
}
