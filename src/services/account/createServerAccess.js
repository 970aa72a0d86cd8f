import { createConnectivityState } from "#services/app/connectivity";

/**
 * Gives a user's services three connectivity states, each stricter than the last:
 * - `profileConnectivity`: the device is online, and Auth has this user;
 * - `connectivity`: the user has no restriction, so no request is denied for one;
 * - `syncConnectivity`: the app has the minimum version of its `appConfig`.
 * Call `update` when any of these changes.
 */
export function createServerAccess({
  auth,
  deviceConnectivity,
  appConfig,
  getUserServices,
}) {
  const profileConnectivity = createConnectivityState(false);
  const connectivity = createConnectivityState(false);
  const syncConnectivity = { ...createConnectivityState(false), appConfig };
  let isPaused = false;

  function update() {
    const { currentUser } = auth;
    const { userId, restriction } = getUserServices() ?? {};
    profileConnectivity.setOnline(
      currentUser !== null &&
        currentUser.uid === userId &&
        deviceConnectivity.isOnline() &&
        !isPaused,
    );
    connectivity.setOnline(
      profileConnectivity.isOnline() && restriction.store.getState() === null,
    );
    syncConnectivity.setOnline(
      connectivity.isOnline() && !appConfig.store.getState().isUpdateRequired,
    );
  }

  /** Closes every listener while `replaceToken` runs, so none is denied. */
  async function pause(replaceToken) {
    isPaused = true;
    update();
    try {
      return await replaceToken();
    } finally {
      isPaused = false;
      update();
    }
  }

  return { profileConnectivity, connectivity, syncConnectivity, update, pause };
}
