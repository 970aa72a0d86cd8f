import { addTeardown } from "../common/teardowns.js";

/** Returns a predicate for the Firestore commits whose body contains `text`. */
export function matchCommit(text = "") {
  return ({ url, body }) => url.includes(":commit") && body.includes(text);
}

/**
 * Answers the first `maxCount` fetch requests that satisfy `isMatch({ url, body })`
 * with `respond(sendRequest, request)`. Returns `{ count }`, the matches so far.
 */
export function interceptRequests(isMatch, respond, { maxCount = 1 } = {}) {
  const baseFetch = globalThis.fetch;
  const interceptor = { count: 0 };
  let isActive = true;
  addTeardown(() => {
    isActive = false;
  });
  globalThis.fetch = (url, options) => {
    const sendRequest = () => baseFetch(url, options);
    const request = { url: String(url), body: String(options?.body ?? "") };
    if (!isActive || interceptor.count >= maxCount || !isMatch(request)) {
      return sendRequest();
    }
    interceptor.count += 1;
    return respond(sendRequest, request);
  };
  return interceptor;
}

/** The matching request never reaches the server, and never gets a response. */
export function dropRequest(isMatch, options) {
  // The rejection ends the SDK's own timers.
  const rejectAtTeardown = () =>
    new Promise((resolve, reject) => {
      addTeardown(() => reject(new TypeError("Network request failed")));
    });
  return interceptRequests(isMatch, rejectAtTeardown, options);
}
