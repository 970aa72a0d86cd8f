// A registration's draft has `original`: the registration as its editor opened
// it, `revision` included.
import { normalizeRecord } from "#domain/collections/normalizeRecord";
import { isNewRegistration } from "#domain/journal/registrationForm";

const KEY_PREFIX = "registration/";

export function getRegistrationDraftKey(registrationId) {
  return KEY_PREFIX + registrationId;
}

/** Returns the `original` of each registration draft, newest first. */
export function selectDraftOriginals(draftsByKey) {
  return Object.keys(draftsByKey)
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => draftsByKey[key].original)
    .reverse();
}

/**
 * Returns the `original` of the draft that an editor with these parameters
 * resumes, or null. An editor opened with `initialFields` resumes none.
 */
export function findDraftOriginal(
  { drafts, collections },
  { registrationId, initialFields },
) {
  const { definition, getRecord } = collections.registrations;

  function isResumed(original) {
    if (registrationId) {
      return original.id === registrationId;
    }
    // The record exists if the app was killed between a save and the draft's removal.
    return (
      !initialFields && isNewRegistration(original) && !getRecord(original.id)
    );
  }

  const original = selectDraftOriginals(drafts.store.getState()).find(
    isResumed,
  );
  return original ? normalizeRecord(definition, original) : null;
}
