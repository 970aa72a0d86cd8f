import { retryOnLockTimeout } from "../firebase/lockTimeouts.js";
import { trackResponse } from "../firebase/pendingResponses.js";

// Node pools sockets across test files. An emulator can close an idle one while
// the next file loads, and a request of that file's first test would fail.
const fetchWithPooling = globalThis.fetch;

globalThis.fetch = async (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set("Connection", "close");
  const isFirestoreRequest = String(url).includes(
    `//${process.env.FIRESTORE_EMULATOR_HOST}/`,
  );
  const sendRequest = () => fetchWithPooling(url, { ...options, headers });
  const responsePromise = isFirestoreRequest
    ? retryOnLockTimeout(sendRequest)
    : sendRequest();
  trackResponse(url, responsePromise);
  const response = await responsePromise;
  // Node parses outside Jest's realm, and Firestore cannot write those arrays.
  response.json = async () => JSON.parse(await response.text());
  return response;
};
