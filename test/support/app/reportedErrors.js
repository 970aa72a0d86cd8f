import { addTeardown } from "../common/teardowns.js";

const injectedErrors = new WeakSet();
const allowedNames = [];
const reports = [];

/** Lets the current test report errors of `operationNames`: strings or patterns. */
export function allowErrors(...operationNames) {
  allowedNames.push(...operationNames);
}

/** Lets any operation report `error`, or an error that it caused. */
export function markInjectedError(error) {
  injectedErrors.add(error);
  return error;
}

/** Returns a `reportError` adapter that counts for the current test only. */
export function createErrorReporter() {
  let isActive = true;
  addTeardown(() => {
    isActive = false;
  });
  return (operationName, error) => {
    if (isActive) {
      reports.push({ operationName, error });
    }
  };
}

function isInjected(error) {
  return (
    Boolean(error) && (injectedErrors.has(error) || isInjected(error.cause))
  );
}

function isAllowed(operationName) {
  return allowedNames.some((name) =>
    name instanceof RegExp ? name.test(operationName) : name === operationName,
  );
}

/**
 * Runs `tearDown`, then throws if the test reported an unexpected error. The
 * requests that `tearDown` interrupts do not count.
 */
export async function assertNoUnexpectedErrors(tearDown) {
  const lines = reports
    .filter(
      ({ operationName, error }) =>
        !isAllowed(operationName) && !isInjected(error),
    )
    .map(
      ({ operationName, error }) =>
        `${operationName}: ${error.stack ?? error.code}`,
    );
  try {
    await tearDown();
  } finally {
    reports.length = 0;
    allowedNames.length = 0;
  }
  if (lines.length > 0) {
    throw new Error(
      [
        "Unexpected reportError call. Declare an expected one with allowErrors(operationName).",
        ...new Set(lines),
      ].join("\n"),
    );
  }
}
