import { ImportFileError } from "#domain/transfer/importErrors";
import { assertValueCount } from "#domain/transfer/importLimits";

/** Throws an ImportFileError with `invalidReason` if `text` is not JSON. */
export function parseJson(text, invalidReason) {
  assertValueCount(text, ",[{");
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError quotes the user's text.
    throw new ImportFileError(invalidReason);
  }
}
