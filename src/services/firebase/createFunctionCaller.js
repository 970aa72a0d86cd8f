import { httpsCallable } from "firebase/functions";

import { assertOnline } from "#services/app/connectivity";
import { runWithDeadline } from "#services/firebase/deadline";

/**
 * Returns `callFunction(name, input, { signal, timeoutMs })`, which resolves to a
 * callable's result.
 */
export function createFunctionCaller({ functions, connectivity, timeouts }) {
  return async function callFunction(
    name,
    input = {},
    { signal, timeoutMs = timeouts.callableMs } = {},
  ) {
    assertOnline(connectivity);
    // The SDK's own timeout starts only once it has an ID token.
    const callable = httpsCallable(functions, name, { timeout: timeoutMs });
    const { data } = await runWithDeadline(() => callable(input), {
      timeouts,
      timeoutMs,
      signal,
    });
    return data;
  };
}
