import { addTeardown } from "../../../support/teardowns.js";

const READY_STATE_DONE = 4;

function createCommitControls(request, sendRequest) {
  const deliverReply = request.onreadystatechange;
  return {
    /** Resolves once the server has replied. The SDK does not see the reply. */
    sendRequest: () =>
      new Promise((resolve) => {
        request.onreadystatechange = null;
        request.addEventListener("loadend", resolve);
        sendRequest();
      }),
    deliverReply,
    /** Gives the SDK a network error, before or after `sendRequest`. */
    dropConnection() {
      const { readyState } = request;
      Object.assign(request, { readyState: READY_STATE_DONE, status: 0 });
      deliverReply();
      request.readyState = readyState;
    },
  };
}

/**
 * Holds the next commit request that any device sends, and resolves with its
 * `writes` and controls. That device's SDK is blocked until the commit ends.
 */
export function interceptNextCommit() {
  const BaseRequest = globalThis.XMLHttpRequest;
  const restoreBaseRequest = () => {
    globalThis.XMLHttpRequest = BaseRequest;
  };
  addTeardown(restoreBaseRequest);

  return new Promise((resolve) => {
    globalThis.XMLHttpRequest = class extends BaseRequest {
      open(method, url, ...parameters) {
        this.isCommit = url.includes("documents:commit");
        super.open(method, url, ...parameters);
      }

      send(body) {
        if (this.isCommit) {
          restoreBaseRequest();
          resolve({
            writes: JSON.parse(body).writes,
            ...createCommitControls(this, () => super.send(body)),
          });
        } else {
          super.send(body);
        }
      }
    };
  });
}

/** Brings `device` online, and holds the commit of its first push. */
export function holdPush(device) {
  const commit = interceptNextCommit();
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
