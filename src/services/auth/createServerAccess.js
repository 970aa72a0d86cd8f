import { createConnectivityState } from "#services/app/connectivity";

/**
 * Gives a user's services their `connectivity`, which is online only while the
 * device is, and Auth has the user that `getUserId` returns. Call `update` when
 * any of these changes.
 */
export function createServerAccess({ auth, deviceConnectivity, getUserId }) {
  const connectivity = createConnectivityState(false);
  let isPaused = false;

  function update() {
    const { currentUser } = auth;
    connectivity.setOnline(
      currentUser !== null &&
        currentUser.uid === getUserId() &&
        deviceConnectivity.isOnline() &&
        !isPaused,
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

  return { connectivity, update, pause };
}
