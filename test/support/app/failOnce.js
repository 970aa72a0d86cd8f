import { interceptCallable } from "./appServices.js";

/** Fails the first request for `name`, after `beforeFailure(sendRequest)`. */
export function failOnce(name, beforeFailure) {
  const intercept = jest
    .fn((sendRequest) => sendRequest())
    .mockImplementationOnce(async (sendRequest) => {
      await beforeFailure?.(sendRequest);
      throw new Error("Network request failed");
    });
  interceptCallable(name, intercept);
}
