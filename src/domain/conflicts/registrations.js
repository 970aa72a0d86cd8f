import {
  hasDisplacedText,
  selectWinner,
} from "#domain/conflicts/conflictRules";

function getTexts({ text, situation, thoughtRecord }) {
  return [
    text,
    situation,
    thoughtRecord?.evidenceFor,
    thoughtRecord?.evidenceAgainst,
    thoughtRecord?.balancedThought,
  ];
}

const isShared = (registration) =>
  !registration.isDeleted && !registration.isPrivate;

/**
 * The registration stays shared only if both versions are. Displaced text
 * becomes a private `copy`, to which the caller gives a new id.
 */
export function resolveRegistrationConflict(conflict) {
  const { local, remote } = conflict;
  return {
    resolved: {
      ...selectWinner(conflict),
      isPrivate: !(isShared(local) && isShared(remote)),
    },
    copy: hasDisplacedText(conflict, getTexts)
      ? { ...remote, isPrivate: true, conflictOfId: remote.id }
      : null,
  };
}
