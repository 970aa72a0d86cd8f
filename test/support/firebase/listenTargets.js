// Firestore drops a closed channel's listeners. The emulator keeps them, and
// evaluates each one's rules at every later commit, so tests remove them.
import { URLSearchParams } from "node:url";

import NodeXmlHttpRequest from "xhr2";

const channelsBySessionId = new Map();

function recordMessages(channel, url, body) {
  const form = new URLSearchParams(body);
  const count = Number(form.get("count"));
  channel.url = url;
  channel.offset = Math.max(channel.offset, Number(form.get("ofs")) + count);
  for (let index = 0; index < count; index += 1) {
    const message = JSON.parse(form.get(`req${index}___data__`));
    channel.database = message.database;
    if (message.addTarget) {
      channel.targetIds.add(message.addTarget.targetId);
    } else {
      channel.targetIds.delete(message.removeTarget);
    }
  }
}

/** Records the targets that the WebChannel `request` adds and removes. */
export function trackListenTargets(request, url, body) {
  const sessionId = url.searchParams.get("SID");
  const channel = channelsBySessionId.get(sessionId) ?? {
    offset: 0,
    targetIds: new Set(),
  };
  recordMessages(channel, url, body);
  // The response to a channel's first request assigns its session id.
  if (!sessionId) {
    request.addEventListener("readystatechange", () => {
      const match = /"c","(.+?)"/.exec(request.responseText ?? "");
      if (match) {
        channelsBySessionId.set(JSON.parse(`"${match[1]}"`), channel);
      }
    });
  }
}

// Not `fetch`, which tests intercept.
function postForm(url, form) {
  return new Promise((resolve) => {
    const request = new NodeXmlHttpRequest();
    request.addEventListener("loadend", resolve);
    request.open("POST", url.toString());
    request.setRequestHeader(
      "Content-Type",
      "application/x-www-form-urlencoded",
    );
    request.send(form.toString());
  });
}

/** Removes the targets that the channel `sessionId` still has. */
export async function removeListenTargets(sessionId) {
  const channel = channelsBySessionId.get(sessionId);
  channelsBySessionId.delete(sessionId);
  if (!channel || channel.targetIds.size === 0) {
    return;
  }
  const { url, database, offset, targetIds } = channel;
  const form = new URLSearchParams({ count: targetIds.size, ofs: offset });
  [...targetIds].forEach((removeTarget, index) =>
    form.set(
      `req${index}___data__`,
      JSON.stringify({ database, removeTarget }),
    ),
  );
  url.searchParams.set("SID", sessionId);
  url.searchParams.set("RID", Number(url.searchParams.get("RID")) + 1);
  await postForm(url, form);
}
