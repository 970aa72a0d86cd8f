import { readQuery, requireDocument } from "./documents.js";

/** Returns the address in `idOrEmail` as it is stored, or null for an id. */
export function parseEmail(idOrEmail) {
  return idOrEmail.includes("@") ? idOrEmail.trim().toLowerCase() : null;
}

/** Returns the user with `email` who is not deleted, or undefined. */
export async function findUserByEmail(firestore, email) {
  const users = await readQuery(
    firestore.collection("users").where("email", "==", email),
  );
  return users.find(({ deletedAt }) => !deletedAt);
}

/** Returns an id unchecked. Throws for an address that no user with `role` has. */
export async function resolveUserId(firestore, idOrEmail, role) {
  const email = parseEmail(idOrEmail);
  if (!email) {
    return idOrEmail.trim();
  }
  const user = await findUserByEmail(firestore, email);
  if (!user || (role && user.role !== role)) {
    throw new Error(`no ${role ?? "user"} has the address ${email}`);
  }
  return user.id;
}

export async function requireUser(firestore, idOrEmail) {
  const userId = await resolveUserId(firestore, idOrEmail);
  return (await requireDocument(firestore.collection("users"), userId)).data();
}

/** Returns the snapshot of a therapist's profile. */
export async function requireTherapistProfile(firestore, idOrEmail) {
  const userId = await resolveUserId(firestore, idOrEmail, "therapist");
  return requireDocument(firestore.collection("therapistProfiles"), userId);
}
