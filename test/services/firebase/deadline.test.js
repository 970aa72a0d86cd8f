import { AbortError } from "es-toolkit";

import { DEFAULT_TIMEOUTS as timeouts } from "#constants/timeouts";
import { getErrorReason } from "#domain/common/errors";
import { runWithDeadline } from "#services/firebase/deadline";

const createUnansweredRequest = () => jest.fn(() => new Promise(() => {}));

test("resolves with the response", async () => {
  const request = runWithDeadline(async () => "ok", { timeouts });

  await expect(request).resolves.toBe("ok");
});

test("rejects an unanswered request as unreachable, and aborts its signal", async () => {
  const sendRequest = createUnansweredRequest();

  const reason = await runWithDeadline(sendRequest, {
    timeouts,
    timeoutMs: 1,
  }).catch(getErrorReason);

  expect(reason).toBe("unreachable");
  expect(sendRequest.mock.calls[0][0].aborted).toBe(true);
});

test("rejects when the caller's signal aborts", async () => {
  const controller = new AbortController();
  const request = runWithDeadline(createUnansweredRequest(), {
    timeouts,
    signal: controller.signal,
  });

  controller.abort();

  await expect(request).rejects.toBeInstanceOf(AbortError);
});
