const teardowns = [];

/** Runs `teardown` after the current test, in reverse order of registration. */
export function addTeardown(teardown) {
  teardowns.push(teardown);
}

export async function runTeardowns() {
  while (teardowns.length > 0) {
    await teardowns.pop()();
  }
}
