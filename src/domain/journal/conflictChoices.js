import { compact, uniq } from "es-toolkit";

import {
  registrationSchema,
  THOUGHT_RECORD_TEXT_FIELDS,
} from "#domain/journal/registration";

const joinTexts = (text, copiedText) =>
  uniq(compact([text, copiedText])).join("\n\n");

function listTexts({ text, situation, thoughtRecord }) {
  const answers = THOUGHT_RECORD_TEXT_FIELDS.map(
    (name) => thoughtRecord?.[name],
  );
  return [text, situation, ...answers];
}

/** Returns the texts of `registration` that differ from those of `other`. */
export function listDifferingTexts(registration, other) {
  const otherTexts = listTexts(other);
  return listTexts(registration).filter(
    (text, index) => text && text !== otherTexts[index],
  );
}

/** Returns null if the result fails the schema. */
function combineTexts(original, copy, combine) {
  const thoughtRecord = original.thoughtRecord ?? copy.thoughtRecord;
  const answers = THOUGHT_RECORD_TEXT_FIELDS.map((name) => [
    name,
    combine(original.thoughtRecord?.[name], copy.thoughtRecord?.[name]) ?? "",
  ]);
  const registration = {
    ...original,
    text: combine(original.text, copy.text),
    situation: combine(original.situation, copy.situation) || null,
    thoughtRecord: thoughtRecord && {
      ...thoughtRecord,
      ...Object.fromEntries(answers),
    },
  };
  return registrationSchema.safeParse(registration).success
    ? registration
    : null;
}

/**
 * Returns `original` as each choice between it and its conflict `copy` leaves
 * it; null for a choice that gives no valid registration.
 */
export function getConflictChoices(original, copy) {
  return {
    original,
    copy: combineTexts(original, copy, (text, copiedText) => copiedText),
    both: combineTexts(original, copy, joinTexts),
  };
}
