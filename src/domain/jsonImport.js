import { attempt } from "es-toolkit";

import { EXPORT_FORMAT, EXPORT_VERSION } from "#domain/exportFormat";
import { ImportFileError } from "#domain/importErrors";
import { registrationSchema } from "#domain/registration";

// An id becomes a segment of a Firestore path.
const ID_PATTERN = /^[a-z\d][\w-]{0,127}$/i;

const importedRegistrationSchema = registrationSchema
  .refine(({ id }) => ID_PATTERN.test(id), { path: ["id"] })
  .refine(
    ({ conflictOfId }) =>
      conflictOfId === null || ID_PATTERN.test(conflictOfId),
    { path: ["conflictOfId"] },
  );

// Some JSON tools omit a key whose value is null.
const OPTIONAL_FIELDS = {
  situation: null,
  conflictOfId: null,
  thoughtRecord: null,
};

function parseRow({ rowNumber, record, hasRepeatedId }) {
  const rejectField = (value) => ({
    rowError: { rowNumber, reason: "field", value },
  });
  const { data, error } = importedRegistrationSchema.safeParse({
    ...OPTIONAL_FIELDS,
    ...record,
  });
  if (error) {
    return rejectField(error.issues[0].path.join("."));
  }
  return hasRepeatedId ? rejectField("id") : { entry: data };
}

function createRows(records) {
  const earlierIds = new Set();
  return records.map((record, index) => {
    const hasRepeatedId = earlierIds.has(record?.id);
    earlierIds.add(record?.id);
    return { rowNumber: index + 1, record, hasRepeatedId };
  });
}

/**
 * Returns `{ rows, parseRow }` for the registrations of a Tidenote export.
 * `parseRow` gives `{ entry }` or `{ rowError }`. Throws an ImportFileError for
 * any other text.
 */
export function openJsonExport(jsonText) {
  const [syntaxError, document] = attempt(() => JSON.parse(jsonText));
  if (syntaxError) {
    throw new ImportFileError("invalid-json");
  }
  const { format, version, registrations } = document ?? {};
  if (format !== EXPORT_FORMAT || !Array.isArray(registrations)) {
    throw new ImportFileError("unknown-json");
  }
  if (version > EXPORT_VERSION) {
    throw new ImportFileError("newer-version");
  }
  return { rows: createRows(registrations), parseRow };
}
