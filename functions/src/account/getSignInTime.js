/**
 * Returns when the user last gave a password or a code, in epoch seconds.
 * `revokeTokens` renews `auth_time` without either, and keeps the earlier time
 * in the `signedInAt` claim.
 */
export function getSignInTime({ token }) {
  return token.signedInAt ?? token.auth_time;
}
