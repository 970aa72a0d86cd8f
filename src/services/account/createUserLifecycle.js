import { signOut } from "firebase/auth";

import { AppError } from "#domain/common/errors";
import { createUserSession } from "#services/app/createUserSession";
import { linkDeviceSettings } from "#services/account/linkDeviceSettings";
import { runAbortable } from "#services/sync/abort";

const CURRENT_USER_KEY = "currentUser";

/** Adds a user to the device, reopens them at launch, and removes them. */
export function createUserLifecycle({
  deviceStorage,
  deviceSettings,
  ...dependencies
}) {
  const { auth } = dependencies.firebase;
  const { errorLog, reportError } = dependencies.adapters;
  let isAuthReady = false;
  auth.authStateReady().then(() => {
    isAuthReady = true;
  });

  // If this write fails, the next launch reads the current user from Auth.
  function storeCurrentUser(currentUser) {
    return deviceStorage
      .setItem(CURRENT_USER_KEY, currentUser)
      .catch((error) => reportError("account.storeCurrentUser", error));
  }

  async function loadUserSession({ userId, role, pendingRemoval }, signal) {
    const userSession = createUserSession({
      ...dependencies,
      userId,
      role,
      onAccessDenied: () => signOut(auth),
    });
    try {
      await userSession.load();
      if (!pendingRemoval) {
        const { profile } = userSession.userServices;
        await runAbortable(() => profile.fetchIfMissing(), signal);
        await linkDeviceSettings({ deviceSettings, profile, reportError });
      }
    } catch (error) {
      await userSession.dispose();
      throw error;
    }
    return userSession;
  }

  /** Resolves with the session of `{ userId, role }`, not yet started. */
  async function addUser(currentUser, signal = new AbortController().signal) {
    // A request of the previous user can fail after their removal.
    await errorLog.clear();
    const userSession = await loadUserSession(currentUser, signal);
    await storeCurrentUser(currentUser);
    return userSession;
  }

  async function finishRemoval() {
    await signOut(auth);
    await deviceStorage.removeItems([CURRENT_USER_KEY]);
  }

  /**
   * Signs out, and removes the user's data. Unsynced data stays unless
   * `isAccountDeleted`. The next launch finishes an interrupted removal.
   */
  async function removeUser(userSession, { isAccountDeleted }) {
    const { userId, role } = userSession.userServices;
    await storeCurrentUser({
      userId,
      role,
      pendingRemoval: { isAccountDeleted },
    });
    try {
      await userSession.dispose();
      if (isAuthReady) {
        await signOut(auth);
      }
      await (isAccountDeleted
        ? userSession.removeAllData()
        : userSession.removeSyncedData());
      await errorLog.clear();
      if (isAuthReady) {
        await finishRemoval();
      } else {
        // Auth queues a sign-out behind the request that reloads its user at launch.
        finishRemoval().catch((error) => reportError("account.signOut", error));
      }
    } catch ({ message }) {
      throw new AppError(
        "removal-incomplete",
        `Cannot remove user ${userId}: ${message}`,
      );
    }
  }

  /**
   * Resolves with the last user's `restoredSession`, if any, or with `isSignedOut`
   * after finishing their removal. It does not wait for Auth.
   */
  async function restoreUser(signal) {
    const currentUser = await deviceStorage.getItem(CURRENT_USER_KEY);
    const userSession =
      currentUser && (await loadUserSession(currentUser, signal));
    if (currentUser?.pendingRemoval) {
      await removeUser(userSession, currentUser.pendingRemoval);
      return { isSignedOut: true };
    }
    return { restoredSession: userSession };
  }

  return { addUser, removeUser, restoreUser };
}
