const STATUSES_BY_PRIORITY = [
  "error",
  "outdated",
  "offline",
  "loading",
  "ready",
];

/** Merges several `{ status, retry }` into one, which is "ready" when all are. */
export function combineLoadStates(loadStates) {
  return {
    status: STATUSES_BY_PRIORITY.find((status) =>
      loadStates.some((loadState) => loadState.status === status),
    ),
    retry: () =>
      loadStates
        .filter(({ status }) => status === "error")
        .forEach(({ retry }) => retry()),
  };
}
