import { onCall } from "firebase-functions/https";
import { z } from "zod";

import { requireUser } from "./caller.js";
import { createCallableError } from "./errors.js";
import { getIpAddress } from "./getIpAddress.js";

const EMPTY_SCHEMA = z.object({});

function parseRequest(request, schema) {
  const result = schema.safeParse(request.data ?? {});
  if (!result.success) {
    const [{ path, code }] = result.error.issues;
    throw createCallableError(
      "invalid-input",
      `${["data", ...path].join(".")} is invalid: ${code}`,
    );
  }
  return {
    input: result.data,
    auth: request.auth,
    ipAddress: getIpAddress(request.rawRequest.headers),
  };
}

/**
 * Defines a callable that needs no user document.
 * `handler` receives `{ input, auth, ipAddress }`.
 */
export function definePublicCallable({ schema, ...options }, handler) {
  return onCall(options, async (request) =>
    handler(parseRequest(request, schema)),
  );
}

/**
 * Defines a callable for registered users, or only for those with `role`. It
 * refuses a suspended user and, unless `isSecondFactorExempt`, a sign-in that
 * lacks a required second factor.
 * `handler` receives `{ user, input, auth, ipAddress }`.
 */
export function defineUserCallable(
  { role, isSecondFactorExempt, schema = EMPTY_SCHEMA, ...options },
  handler,
) {
  return onCall(options, async (request) => {
    const user = await requireUser(request.auth, {
      role,
      isSecondFactorExempt,
    });
    return handler({ user, ...parseRequest(request, schema) });
  });
}
