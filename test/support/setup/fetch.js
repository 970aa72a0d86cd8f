// Node pools sockets across test files. An emulator closes an idle one while the
// next file loads, and that file's first request would fail on it.
const fetchWithPooling = globalThis.fetch;

globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set("Connection", "close");
  return fetchWithPooling(url, { ...options, headers });
};
