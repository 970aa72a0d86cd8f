import { Mutex } from "async-mutex";
import { noop } from "es-toolkit";
import { onAuthStateChanged, signOut } from "firebase/auth";
import { createStore } from "zustand/vanilla";

import { getErrorReason } from "#domain/errors";
import { createServerAccess } from "#services/auth/createServerAccess";
import { createUserLifecycle } from "#services/auth/createUserLifecycle";

/**
 * Tracks who uses the app. The store's `status` is one of:
 * - "loading", or "storageError" if the device's storage fails;
 * - "signedOut", with `isForced` if the user did not ask for it;
 * - "unverified" or "unregistered", while the address or the role is missing;
 * - "accountError", if the role or the profile could not be fetched;
 * - "signedIn", with `userServices` and perhaps a `nextRoute` to open.
 */
export function createAccountService(dependencies) {
  const { deviceSettings } = dependencies;
  const { auth } = dependencies.firebase;
  const { connectivity, fileSystem } = dependencies.adapters;
  const store = createStore(() => ({ status: "loading", userServices: null }));
  const getUserServices = () => store.getState().userServices;
  const serverAccess = createServerAccess({
    auth,
    deviceConnectivity: connectivity,
    getUserId: () => getUserServices()?.userId,
  });
  const lifecycle = createUserLifecycle({
    ...dependencies,
    connectivity: serverAccess.connectivity,
  });
  const transitionMutex = new Mutex();
  let unsubscribers = [];

  function setStatus(status, details) {
    store.setState({ status, userServices: null, ...details }, true);
    serverAccess.update();
  }

  function showUser(userServices, { hasEnteredCredentials }) {
    if (!hasEnteredCredentials) {
      userServices.appLock.lock();
    }
    userServices.start();
    setStatus("signedIn", { userServices });
  }

  async function closeUser({ isForced = false, isAccountDeleted = false }) {
    const userServices = getUserServices();
    setStatus("loading");
    try {
      await (userServices
        ? lifecycle.removeUser(userServices, { isAccountDeleted })
        : signOut(auth));
      setStatus("signedOut", { isForced });
    } catch (error) {
      // "signedOut" would hide that the user's data is still on the device.
      stopListening();
      setStatus("storageError", { error });
    }
  }

  async function resolveAuthUser(user, options) {
    if (!user.emailVerified) {
      setStatus("unverified", { email: user.email });
      return;
    }
    // A new role claim reaches the token only after a forced refresh.
    const { role } = (await user.getIdTokenResult(true)).claims;
    if (!role) {
      setStatus("unregistered", { email: user.email });
      return;
    }
    showUser(await lifecycle.addUser({ userId: user.uid, role }), options);
  }

  async function applyAuthState(options) {
    const user = auth.currentUser;
    const { status, userServices } = store.getState();
    if (userServices && userServices.userId !== user?.uid) {
      const isAccountDeleted = userServices.profile.isDeletionRequested();
      await closeUser({ isAccountDeleted, isForced: !isAccountDeleted });
    } else if (!userServices && user) {
      await resolveAuthUser(user, options).catch((error) =>
        setStatus("accountError", { error }),
      );
    } else if (!userServices && status !== "signedOut") {
      setStatus("signedOut");
    }
  }

  /** Runs `changeCredentials`, if given, then brings `status` in line with Auth. */
  function runTransition(changeCredentials, { nextRoute } = {}) {
    return transitionMutex.runExclusive(async () => {
      await changeCredentials?.();
      const isListening = unsubscribers.length > 0;
      if (isListening) {
        await applyAuthState({
          hasEnteredCredentials: changeCredentials !== undefined,
        });
      }
      if (nextRoute) {
        store.setState({ nextRoute });
      }
    });
  }

  function startListening() {
    unsubscribers = [
      connectivity.subscribe(serverAccess.update),
      onAuthStateChanged(auth, () => {
        serverAccess.update();
        runTransition();
      }),
    ];
  }

  function stopListening() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    unsubscribers = [];
  }

  async function start() {
    setStatus("loading");
    // Exports and opened attachments last only until the next launch.
    await fileSystem.clearCache().catch(noop);
    try {
      await deviceSettings.load();
      const userServices = await lifecycle.restoreUser();
      if (userServices) {
        showUser(userServices, { hasEnteredCredentials: false });
      }
      startListening();
    } catch (error) {
      setStatus("storageError", { error });
    }
  }

  async function stop() {
    stopListening();
    await getUserServices()?.stop();
  }

  function pauseServerAccess(replaceToken) {
    return transitionMutex.runExclusive(() => serverAccess.pause(replaceToken));
  }

  /** Runs `requestDeletion`, then removes all of the user's data from the device. */
  function deleteAccount(requestDeletion) {
    return pauseServerAccess(async () => {
      const { profile } = getUserServices();
      await profile.setDeletionRequested(true);
      try {
        await requestDeletion();
      } catch (error) {
        // If only the reply was lost, the server denies the next read.
        if (getErrorReason(error) !== "unreachable") {
          await profile.setDeletionRequested(false);
        }
        throw error;
      }
      await closeUser({ isAccountDeleted: true });
    });
  }

  return {
    store,
    runTransition,
    pauseServerAccess,
    deleteAccount,
    start: () => transitionMutex.runExclusive(start),
    stop: () => transitionMutex.runExclusive(stop),
    signOut: () => transitionMutex.runExclusive(() => closeUser({})),
  };
}
