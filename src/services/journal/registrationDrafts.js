// A draft is `{ original, values }`: the registration as its editor opened it,
// `revision` included, and the form's values. Each registration has its own
// key, so starting one never replaces the draft of another.
import { isEqual } from "es-toolkit";

import { createId } from "#domain/ids";
import {
  createBlankRegistration,
  getFormValues,
  isNewRegistration,
} from "#domain/registrationForm";

const KEY_PREFIX = "registration/";

/** Returns the registration drafts among `draftsByKey`, newest first. */
export function selectDrafts(draftsByKey) {
  return Object.keys(draftsByKey)
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => draftsByKey[key])
    .reverse();
}

export function createDraft(original) {
  return { original, values: getFormValues(original) };
}

export function createBlankDraft({ userId }, mood) {
  const now = new Date().toISOString();
  return createDraft(
    createBlankRegistration({ id: createId(), clientId: userId, mood, now }),
  );
}

/**
 * Returns the stored draft that an editor with these parameters resumes, or
 * null. A given `mood` describes the present, so it resumes no earlier draft.
 */
export function findDraft({ drafts, collections }, { registrationId, mood }) {
  if (registrationId) {
    return drafts.getDraft(KEY_PREFIX + registrationId);
  }
  if (mood) {
    return null;
  }
  // The record exists if the app was killed between a save and the draft's removal.
  const isUnsaved = ({ original }) =>
    isNewRegistration(original) &&
    !collections.registrations.getRecord(original.id);
  return selectDrafts(drafts.store.getState()).find(isUnsaved) ?? null;
}

export function removeDraft({ drafts }, registrationId) {
  return drafts.removeDraft(KEY_PREFIX + registrationId);
}

/** Stores `draft`, or removes it if its values are those of its original. */
export function storeDraft({ drafts }, draft) {
  const { original, values } = draft;
  return isEqual(values, getFormValues(original))
    ? removeDraft({ drafts }, original.id)
    : drafts.saveDraft(KEY_PREFIX + original.id, draft);
}
