import {
  hasDisplacedText,
  selectWinner,
} from "#domain/conflicts/conflictRules";

const getTexts = ({ text, phone }) => [text, phone];

/**
 * The item stays shared only if both versions name the same therapist.
 * Displaced text becomes an unshared `copy`, to which the caller gives a new id.
 */
export function resolveSafetyPlanItemConflict(conflict) {
  const { local, remote } = conflict;
  const sharedWithTherapistId =
    local.sharedWithTherapistId === remote.sharedWithTherapistId
      ? local.sharedWithTherapistId
      : null;
  return {
    resolved: { ...selectWinner(conflict), sharedWithTherapistId },
    copy: hasDisplacedText(conflict, getTexts)
      ? { ...remote, sharedWithTherapistId: null }
      : null,
  };
}
