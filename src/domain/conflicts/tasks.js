import { selectWinner } from "#domain/conflicts/conflictRules";

/**
 * Hiding a next instance by Undo is not an edit, so it yields to whatever
 * another device did with that instance.
 */
export function resolveTaskConflict(conflict) {
  const { local, remote } = conflict;
  return {
    resolved: local.isHidden ? remote : selectWinner(conflict),
    copy: null,
  };
}
