import { noop } from "es-toolkit";
import { signOut } from "firebase/auth";

import { AppError } from "#domain/errors";
import { createUserServices } from "#services/app/createUserServices";
import { moveCrisisNumbers } from "#services/profile/moveCrisisNumbers";

const CURRENT_USER_KEY = "currentUser";

/** Adds a user to the device, reopens them at launch, and removes them. */
export function createUserLifecycle({
  deviceStorage,
  deviceSettings,
  ...dependencies
}) {
  const { auth } = dependencies.firebase;

  // If this write fails, the next launch learns from Auth who is signed in.
  function storeCurrentUser(currentUser) {
    return deviceStorage.setItem(CURRENT_USER_KEY, currentUser).catch(noop);
  }

  async function loadUserServices({ userId, role, pendingRemoval }) {
    const userServices = createUserServices({
      ...dependencies,
      userId,
      role,
      onAccessDenied: () => signOut(auth),
    });
    try {
      await userServices.load();
      if (!pendingRemoval) {
        await userServices.profile.fetchIfMissing();
      }
    } catch (error) {
      await userServices.dispose();
      throw error;
    }
    return userServices;
  }

  /** Resolves with the services of `{ userId, role }`, not yet started. */
  async function addUser(currentUser) {
    const userServices = await loadUserServices(currentUser);
    await storeCurrentUser(currentUser);
    // After a failed write, the Crisis screen still finds them on the device.
    const { profile } = userServices;
    await moveCrisisNumbers({ deviceSettings, profile }).catch(noop);
    return userServices;
  }

  /**
   * Signs out, and removes the user's data. Unsynced data stays unless
   * `isAccountDeleted`. The next launch finishes a removal that was cut short.
   */
  async function removeUser(userServices, { isAccountDeleted }) {
    const { userId, role } = userServices;
    await storeCurrentUser({
      userId,
      role,
      pendingRemoval: { isAccountDeleted },
    });
    try {
      await userServices.dispose();
      await signOut(auth);
      await (isAccountDeleted
        ? userServices.removeAllData()
        : userServices.removeSyncedData());
      await deviceStorage.removeItems([CURRENT_USER_KEY]);
    } catch ({ message }) {
      throw new AppError(
        "removal-incomplete",
        `Cannot remove user ${userId}: ${message}`,
      );
    }
  }

  /** Resolves with the last user's services or null, without waiting for Auth. */
  async function restoreUser() {
    const currentUser = await deviceStorage.getItem(CURRENT_USER_KEY);
    const userServices = currentUser && (await loadUserServices(currentUser));
    if (currentUser?.pendingRemoval) {
      await removeUser(userServices, currentUser.pendingRemoval);
      return null;
    }
    return userServices;
  }

  return { addUser, removeUser, restoreUser };
}
