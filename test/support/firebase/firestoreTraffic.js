// Counts billable operations in the requests and replies of the Firestore SDK.
import { Buffer } from "node:buffer";

import { isEqual, sumBy, uniq, uniqWith } from "es-toolkit";

// At each change, the emulator sends a listener's whole result again. Firestore
// sends, and bills, only the documents that have changed.
const deliveredVersions = new Set();
let exchanges = null;

const sendFetchRequest = globalThis.fetch;
globalThis.fetch = async (url, options) => {
  const response = await sendFetchRequest(url, options);
  exchanges?.push({
    url: String(url),
    body: options?.body,
    reply: await response.clone().text(),
  });
  return response;
};

globalThis.XMLHttpRequest = class extends globalThis.XMLHttpRequest {
  open(method, url, ...parameters) {
    this.requestUrl = url;
    super.open(method, url, ...parameters);
  }

  send(body) {
    this.addEventListener("load", () =>
      exchanges?.push({ url: this.requestUrl, body, reply: this.responseText }),
    );
    super.send(body);
  }
};

/** A WebChannel reply is a series of "<length>\n[[<id>, [<message>]], ...]". */
function parseChannelReply({ url, reply }) {
  const messages = [];
  let offset = 0;
  while (offset < reply.length) {
    const start = reply.indexOf("\n", offset) + 1;
    offset = start + Number(reply.slice(offset, start));
    const entries = JSON.parse(reply.slice(start, offset));
    messages.push(...entries.flatMap(([, payload]) => payload));
  }
  const channelId = new URL(url).searchParams.get("SID");
  return messages.map((message) => ({ channelId, ...message }));
}

function parseChannelRequest({ body }) {
  return [...new URLSearchParams(body ?? "")]
    .filter(([key]) => key.endsWith("___data__"))
    .map(([, message]) => JSON.parse(message));
}

/**
 * Returns the target id and document name of each billed read. A query bills each
 * version of a document once, and one read if it is empty.
 */
function listListenerReads(messages) {
  const reads = [];
  const emptyTargetIds = new Set();
  for (const { channelId, targetChange, documentChange } of messages) {
    if (targetChange?.targetChangeType === "ADD") {
      targetChange.targetIds.forEach((id) => emptyTargetIds.add(id));
    }
    for (const id of documentChange?.targetIds ?? []) {
      const { name, updateTime } = documentChange.document;
      const version = `${channelId} ${id} ${name} ${updateTime}`;
      if (!deliveredVersions.has(version)) {
        deliveredVersions.add(version);
        reads.push(`${id} ${name}`);
      }
      emptyTargetIds.delete(id);
    }
  }
  return [...reads, ...emptyTargetIds];
}

/** A reconnected channel adds its targets again, most with a `resumeToken`. */
function listNewTargets(messages) {
  const targets = messages
    .flatMap(({ addTarget }) => addTarget ?? [])
    .filter(({ resumeToken }) => !resumeToken)
    .map(({ query, documents }) => query?.structuredQuery ?? documents);
  return uniqWith(targets, isEqual);
}

function summarizeExchanges(recordedExchanges) {
  const selectExchanges = (endpoint) =>
    recordedExchanges.filter(({ url }) => url.includes(endpoint));
  const parseBody = ({ body }) => JSON.parse(body);

  const listenMessages = selectExchanges("/Listen/")
    .filter(({ url }) => url.includes("RID=rpc"))
    .flatMap(parseChannelReply);
  const queries = listenMessages.filter(
    ({ targetChange }) => targetChange?.targetChangeType === "ADD",
  );
  const pages = selectExchanges(":runQuery").map(({ reply }) =>
    JSON.parse(reply).filter(({ document }) => document),
  );
  const lookups = selectExchanges(":batchGet").map(parseBody);
  const aggregations = selectExchanges(":runAggregationQuery");
  const commits = [
    ...selectExchanges(":commit").map(parseBody),
    ...selectExchanges("/Write/").flatMap(parseChannelRequest),
  ].filter(({ writes }) => writes?.length > 0);

  const listenerReads = listListenerReads(listenMessages);
  const fetchReadCount =
    sumBy(lookups, ({ documents }) => documents.length) +
    sumBy(pages, ({ length }) => Math.max(length, 1)) +
    aggregations.length;

  return {
    readCount: listenerReads.length + fetchReadCount,
    distinctReadCount: uniq(listenerReads).length + fetchReadCount,
    fetchReadCount,
    listenerTargets: listNewTargets(
      selectExchanges("/Listen/").flatMap(parseChannelRequest),
    ),
    byteCount: sumBy(recordedExchanges, ({ body, reply }) =>
      Buffer.byteLength(String(body ?? "") + reply),
    ),
    writeCount: commits
      .flatMap(({ writes }) => writes)
      .filter((write) => !write.verify).length,
    requestCount: [queries, pages, lookups, aggregations, commits].flat()
      .length,
  };
}

/**
 * @typedef {object} Traffic
 * @property {number} readCount Billed reads.
 * @property {number} distinctReadCount Counts a document once for each listener, so
 *   a reconnected channel or a late trigger does not change it.
 * @property {number} fetchReadCount Reads without a listener.
 * @property {object[]} listenerTargets The query or documents of each new listener.
 * @property {number} writeCount
 * @property {number} requestCount Requests that the rules evaluated.
 * @property {number} byteCount Of all bodies, uncompressed.
 */

/** Starts to record one app. The returned function stops, and returns its Traffic. */
export function recordTraffic() {
  const recordedExchanges = [];
  exchanges = recordedExchanges;
  return () => {
    exchanges = null;
    return summarizeExchanges(recordedExchanges);
  };
}
