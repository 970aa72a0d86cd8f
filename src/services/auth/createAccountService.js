import { Mutex } from "async-mutex";
import { noop } from "es-toolkit";
import { onAuthStateChanged, signOut } from "firebase/auth";
import { createStore } from "zustand/vanilla";

import { createConnectivityState } from "#services/app/connectivity";
import { createUserServices } from "#services/app/createUserServices";

const CURRENT_USER_KEY = "currentUser";

/**
 * Tracks who uses the app, and opens and closes that user's services. The
 * store's `status` is one of:
 * - "loading", or "storageError" if the device's storage cannot be read;
 * - "signedOut", with `isForced` if the user did not ask for it;
 * - "unverified" or "unregistered", while the address or the role is missing;
 * - "accountError", if the role or the profile could not be fetched;
 * - "signedIn", with `userServices` and perhaps a `nextRoute` to open.
 */
export function createAccountService({
  firebase,
  adapters,
  deviceStorage,
  deviceSettings,
}) {
  const { auth } = firebase;
  const store = createStore(() => ({ status: "loading", userServices: null }));
  const serverConnectivity = createConnectivityState(false);
  const transitionMutex = new Mutex();
  let unsubscribers = [];
  let isServerAccessPaused = false;

  const getUserServices = () => store.getState().userServices;

  function updateServerConnectivity() {
    const userServices = getUserServices();
    serverConnectivity.setOnline(
      userServices !== null &&
        userServices.userId === auth.currentUser?.uid &&
        adapters.connectivity.isOnline() &&
        !isServerAccessPaused,
    );
  }

  function setStatus(status, details) {
    store.setState({ status, userServices: null, ...details }, true);
    updateServerConnectivity();
  }

  async function openUser({ userId, role }) {
    const userServices = createUserServices({
      firebase,
      adapters,
      connectivity: serverConnectivity,
      userId,
      role,
      onAccessDenied: () => signOut(auth),
    });
    try {
      await userServices.load();
    } catch (error) {
      await userServices.dispose();
      throw error;
    }
    return userServices;
  }

  function showUser(userServices) {
    userServices.start();
    setStatus("signedIn", { userServices });
  }

  async function closeUser({ isForced = false, isAccountDeleted = false }) {
    const userServices = getUserServices();
    setStatus("loading");
    try {
      await userServices?.dispose();
      await deviceStorage.removeItems([CURRENT_USER_KEY]);
      await signOut(auth);
      await (isAccountDeleted
        ? userServices?.removeAllData()
        : userServices?.removeSyncedData());
    } finally {
      setStatus("signedOut", { isForced });
    }
  }

  async function resolveAuthUser(user) {
    if (!user.emailVerified) {
      setStatus("unverified", { email: user.email });
      return;
    }
    // A new role claim reaches the token only after a forced refresh.
    const { claims } = await user.getIdTokenResult(true);
    if (!claims.role) {
      setStatus("unregistered", { email: user.email });
      return;
    }
    const currentUser = { userId: user.uid, role: claims.role };
    const userServices = await openUser(currentUser);
    showUser(userServices);
    // Without this value, the next launch waits for Auth and loses nothing.
    await deviceStorage.setItem(CURRENT_USER_KEY, currentUser).catch(noop);
  }

  async function applyAuthState() {
    const user = auth.currentUser;
    if (getUserServices() && getUserServices().userId !== user?.uid) {
      await closeUser({ isForced: true });
    } else if (getUserServices()) {
      updateServerConnectivity();
    } else if (user) {
      await resolveAuthUser(user).catch((error) =>
        setStatus("accountError", { error }),
      );
    } else if (store.getState().status !== "signedOut") {
      setStatus("signedOut");
    }
  }

  /** Runs `changeCredentials`, then brings `status` in line with Auth. */
  function runTransition(changeCredentials = noop, { nextRoute } = {}) {
    return transitionMutex.runExclusive(async () => {
      await changeCredentials();
      await applyAuthState();
      if (nextRoute) {
        store.setState({ nextRoute });
      }
    });
  }

  /** Opens the last user from the device, without waiting for Auth. */
  function start() {
    return transitionMutex.runExclusive(async () => {
      setStatus("loading");
      // Exports and opened attachments last only until the next launch.
      await adapters.fileSystem.clearCache().catch(noop);
      try {
        const [currentUser] = await Promise.all([
          deviceStorage.getItem(CURRENT_USER_KEY),
          deviceSettings.load(),
        ]);
        if (currentUser) {
          showUser(await openUser(currentUser));
        }
      } catch (error) {
        setStatus("storageError", { error });
        return;
      }
      unsubscribers = [
        adapters.connectivity.subscribe(updateServerConnectivity),
        onAuthStateChanged(auth, () => {
          updateServerConnectivity();
          runTransition();
        }),
      ];
    });
  }

  function stop() {
    return transitionMutex.runExclusive(async () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      await getUserServices()?.stop();
    });
  }

  /** Closes every listener while `replaceToken` runs, so none is denied. */
  async function pauseServerAccess(replaceToken) {
    isServerAccessPaused = true;
    updateServerConnectivity();
    try {
      return await replaceToken();
    } finally {
      isServerAccessPaused = false;
      updateServerConnectivity();
    }
  }

  return {
    store,
    start,
    stop,
    runTransition,
    pauseServerAccess,
    signOut: (options = {}) =>
      transitionMutex.runExclusive(() => closeUser(options)),
  };
}
