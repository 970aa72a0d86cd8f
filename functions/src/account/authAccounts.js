import { getAuth } from "firebase-admin/auth";

/** Returns the Auth account with `{ uid }` or `{ email }`, or null. */
export async function findAuthAccount(identifier) {
  const { users } = await getAuth().getUsers([identifier]);
  return users[0] ?? null;
}

/** Idempotent: also succeeds if no account has `userId`. */
export async function deleteAuthAccount(userId) {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (error.code !== "auth/user-not-found") {
      throw error;
    }
  }
}
