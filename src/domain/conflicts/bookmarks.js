import { selectWinner } from "#domain/conflicts/conflictRules";

export function resolveBookmarkConflict(conflict) {
  return { resolved: selectWinner(conflict), copy: null };
}
