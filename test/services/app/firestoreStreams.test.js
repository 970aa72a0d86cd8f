import { noop } from "es-toolkit";
import { doc, getDocFromServer } from "firebase/firestore";

import { createConnectivityState } from "#services/app/connectivity";
import { followConnectivity } from "#services/firebase/followConnectivity";

import { createClient } from "../../support/account/accounts.js";
import { startServices } from "../../support/app/appServices.js";
import { addTeardown } from "../../support/common/teardowns.js";

// Only the request that opens a WebChannel has no session id.
function isStreamHandshake(url) {
  return url.includes("/Listen/channel") && !url.includes("&SID=");
}

/**
 * Returns `countStreams(operation)`, which resolves with the number of streams
 * opened since this call. A second stream can leave a read pending, so it ends
 * the wait, and is never sent: its long poll would keep the Jest worker alive.
 */
function trackStreams() {
  const BaseRequest = globalThis.XMLHttpRequest;
  let reportSecondStream;
  const secondStream = new Promise((resolve) => {
    reportSecondStream = resolve;
  });
  let streamCount = 0;
  globalThis.XMLHttpRequest = class extends BaseRequest {
    open(method, url, ...parameters) {
      super.open(method, url, ...parameters);
      if (!isStreamHandshake(url)) {
        return;
      }
      streamCount += 1;
      if (streamCount > 1) {
        this.send = noop;
        reportSecondStream();
      }
    }
  };
  addTeardown(() => {
    globalThis.XMLHttpRequest = BaseRequest;
  });

  return async function countStreams(operation) {
    await Promise.race([operation, secondStream]);
    return streamCount;
  };
}

test("a sign-in opens one Firestore stream", async () => {
  const client = await createClient();
  const countStreams = trackStreams();

  const { userServices } = await startServices({ account: client });
  const read = getDocFromServer(
    doc(userServices.firestore, "users", client.id),
  );

  expect(await countStreams(read)).toBe(1);
});

test("going online with an open stream opens no second one", async () => {
  const client = await createClient();
  const countStreams = trackStreams();
  const { firestore } = (await startServices({ account: client })).userServices;
  const reference = doc(firestore, "users", client.id);
  await getDocFromServer(reference);
  const connectivity = createConnectivityState(false);
  addTeardown(followConnectivity(firestore, connectivity));

  connectivity.setOnline(true);
  const read = getDocFromServer(doc(firestore, "config", "app"));

  expect(await countStreams(read)).toBe(1);
});
