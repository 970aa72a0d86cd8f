import { createEmail } from "../support/accounts.js";
import {
  callFunction,
  expectRefusal,
  getOutcome,
} from "./support/functions.js";
import { overrideParams } from "./support/overrides.js";

function requestCodeFrom(forwardedFor) {
  return callFunction({ forwardedFor }, "requestSignInCode", {
    email: createEmail(),
  });
}

beforeEach(() => overrideParams({ RATE_LIMIT_PER_IP: "1" }));

test("limits one IP address across e-mail addresses", async () => {
  await requestCodeFrom("192.0.2.1");

  await expectRefusal(requestCodeFrom("192.0.2.1"), "rate-limited");
});

test("counts each IP address separately", async () => {
  await requestCodeFrom("192.0.2.2");

  expect(await getOutcome(requestCodeFrom("192.0.2.3"))).toBe("ok");
});

test("ignores X-Forwarded-For entries that the caller sent", async () => {
  await requestCodeFrom("198.51.100.1, 192.0.2.4");

  await expectRefusal(
    requestCodeFrom("198.51.100.2, 192.0.2.4"),
    "rate-limited",
  );
});

test("counts an IPv6 /64 as one address", async () => {
  await requestCodeFrom("2001:db8::1");

  await expectRefusal(requestCodeFrom("2001:db8:0:0:ffff::2"), "rate-limited");
});
