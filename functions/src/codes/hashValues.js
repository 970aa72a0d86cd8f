import { createHash } from "node:crypto";

/** Returns the SHA-256 of a list of strings, in hexadecimal. */
export function hashValues(...values) {
  return createHash("sha256").update(JSON.stringify(values)).digest("hex");
}
