import { orderBy } from "es-toolkit";
import { z } from "zod";

import { emailSchema } from "#domain/account/account";

export const INVITE_CODE_LENGTH = 8;

// A schema's error message is the key of its translation.

/** Accepts any case, and any separators that typing or pasting adds. */
export const inviteCodeFormSchema = z.object({
  inviteCode: z
    .string()
    .trim()
    .min(1, "consent:code.required")
    .transform((text) => text.replace(/[^a-z\d]/gi, "").toUpperCase())
    .pipe(
      z.string().length(INVITE_CODE_LENGTH, "errors:reasons.invalid-invite"),
    ),
});

export const inviteFormSchema = z.object({
  email: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(emailSchema.nullable()),
});

/** Returns "ABCD-EFGH" for "ABCDEFGH". */
export function formatInviteCode(inviteCode) {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, groupLength)}-${inviteCode.slice(groupLength)}`;
}

/** Returns the pending connections that are valid at `now`, newest first. */
export function listOpenInvites(connections, now) {
  const invites = connections.filter(
    ({ status, expiresAt }) => status === "pending" && expiresAt > now,
  );
  return orderBy(invites, ["expiresAt"], ["desc"]);
}
