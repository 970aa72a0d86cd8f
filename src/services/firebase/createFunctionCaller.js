import { httpsCallable } from "firebase/functions";

import { assertOnline } from "#services/app/connectivity";

/** Returns `callFunction(name, input)`, which resolves to a callable's result. */
export function createFunctionCaller({ functions, connectivity }) {
  return async function callFunction(name, input = {}) {
    assertOnline(connectivity);
    const { data } = await httpsCallable(functions, name)(input);
    return data;
  };
}
