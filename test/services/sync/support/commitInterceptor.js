import {
  interceptRequests,
  matchCommit,
} from "../../../support/firebase/requestInterceptor.js";

/** Holds the next commit request of any device, and resolves with its `writes` and controls. */
export function interceptNextCommit() {
  return new Promise((resolveCommit) => {
    const holdRequest = (sendRequest, { body }) =>
      new Promise((resolve, reject) => {
        let response;
        resolveCommit({
          writes: JSON.parse(body).writes,
          /** Resolves once the server has replied. The SDK does not see the reply. */
          async sendRequest() {
            response = await sendRequest();
          },
          deliverReply: () => resolve(response),
          /** Gives the SDK a network error, before or after `sendRequest`. */
          dropConnection: () => reject(new TypeError("Network request failed")),
        });
      });
    interceptRequests(matchCommit(), holdRequest);
  });
}

/** Brings `device` online, and holds the commit of its first push. */
export function holdPush(device) {
  const commit = device.server.interceptNextCommit();
  device.setOnline(true);
  return commit;
}

/** Lets the server store a push, and takes `device` offline before the reply. */
export async function pushWithLostReply(device) {
  const commit = await holdPush(device);
  await commit.sendRequest();
  device.setOnline(false);
  commit.deliverReply();
}
