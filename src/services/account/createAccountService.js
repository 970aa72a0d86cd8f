import { onAuthStateChanged, signOut } from "firebase/auth";
import { createStore } from "zustand/vanilla";

import { getErrorReason } from "#domain/common/errors";
import { createDeletionCheck } from "#services/account/createDeletionCheck";
import { createServerAccess } from "#services/account/createServerAccess";
import { createTransitionQueue } from "#services/account/createTransitionQueue";
import { createUserLifecycle } from "#services/account/createUserLifecycle";
import { runWithDeadline } from "#services/firebase/deadline";

/**
 * Tracks who uses the app. The store's `status` is one of:
 * - "loading", or "storageError" if the device's storage fails;
 * - "signedOut", with `forcedOutUserId` if that user did not ask for it, and
 *   `isAccountDeleted` once a deleted account's data has been removed;
 * - "unverified" or "unregistered", while the address or the role is missing.
 *   `isPasswordRemoved` means that an unverified sign-up's password was dropped;
 * - "accountError", if the role or the profile could not be fetched;
 * - "signedIn", with `userServices`, a client's `clientServices`, and perhaps a
 *   `nextRoute` to open.
 */
export function createAccountService(dependencies) {
  const { deviceSettings, appConfig } = dependencies;
  const { auth } = dependencies.firebase;
  const { connectivity, fileSystem, timeouts, reportError } =
    dependencies.adapters;
  const store = createStore(() => ({
    status: "loading",
    userServices: null,
    clientServices: null,
  }));
  const getUserServices = () => store.getState().userServices;
  const serverAccess = createServerAccess({
    auth,
    deviceConnectivity: connectivity,
    appConfig,
    getUserServices,
  });
  const lifecycle = createUserLifecycle({
    ...dependencies,
    profileConnectivity: serverAccess.profileConnectivity,
    connectivity: serverAccess.connectivity,
    syncConnectivity: serverAccess.syncConnectivity,
  });
  const deletionCheck = createDeletionCheck({
    ...dependencies,
    accountStore: store,
    onRemoved: handleDeletedUser,
  });
  const transitions = createTransitionQueue();
  let userSession = null;
  let unsubscribers = [];

  function setStatus(status, details) {
    store.setState(
      { status, userServices: null, clientServices: null, ...details },
      true,
    );
    serverAccess.update();
  }

  function handleDeletedUser(userId) {
    const { status, forcedOutUserId = userId } = store.getState();
    if (status === "signedOut" && forcedOutUserId === userId) {
      setStatus("signedOut", { isAccountDeleted: true });
    }
  }

  function startUserSession(loadedSession, { hasEnteredCredentials }) {
    userSession = loadedSession;
    const { userServices, clientServices } = userSession;
    if (!hasEnteredCredentials) {
      userServices.appLock.lock();
    }
    userSession.start();
    userServices.restriction.store.subscribe(serverAccess.update);
    setStatus("signedIn", { userServices, clientServices });
  }

  async function signOutAndRemoveLocalData({
    forcedOutUserId,
    isAccountDeleted = false,
  }) {
    const closingSession = userSession;
    userSession = null;
    setStatus("loading");
    try {
      await (closingSession
        ? lifecycle.removeUser(closingSession, { isAccountDeleted })
        : signOut(auth));
      setStatus("signedOut", { forcedOutUserId });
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
    const { claims } = await runWithDeadline(
      () => user.getIdTokenResult(true),
      { timeouts, signal: options.signal },
    );
    const { role, isPasswordRemoved } = claims;
    if (!role) {
      setStatus("unregistered", { email: user.email, isPasswordRemoved });
      return;
    }
    startUserSession(
      await lifecycle.addUser({ userId: user.uid, role }, options.signal),
      options,
    );
  }

  async function applyAuthState(options) {
    const user = auth.currentUser;
    const { status, userServices } = store.getState();
    if (userServices && userServices.userId !== user?.uid) {
      await signOutAndRemoveLocalData({ forcedOutUserId: userServices.userId });
    } else if (
      user &&
      status === "signedOut" &&
      !options.hasEnteredCredentials
    ) {
      // The late reply to an abandoned request must not reopen the account.
      await signOut(auth).catch((error) =>
        reportError("account.signOut", error),
      );
    } else if (!userServices && user) {
      await resolveAuthUser(user, options).catch((error) => {
        if (getErrorReason(error) === "not-found") {
          // A restore can remove the user document of an account that has a role.
          setStatus("unregistered", { email: user.email });
        } else if (!options.signal.aborted) {
          setStatus("accountError", { error });
        }
      });
    } else if (!userServices && status !== "signedOut") {
      setStatus("signedOut");
    }
  }

  /**
   * Runs `changeCredentials(signal)`, if given, then updates `status` from the
   * Auth state.
   */
  function runTransition(changeCredentials, { nextRoute } = {}) {
    return transitions.enqueue(async (signal) => {
      await changeCredentials?.(signal);
      const isListening = unsubscribers.length > 0;
      if (isListening) {
        await applyAuthState({
          hasEnteredCredentials: changeCredentials !== undefined,
          signal,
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
      appConfig.store.subscribe(serverAccess.update),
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

  async function start(signal) {
    setStatus("loading");
    // Exports and opened attachments last only until the next launch.
    await fileSystem
      .clearCache()
      .catch((error) => reportError("storage.clearCache", error));
    try {
      await deviceSettings.load();
      await appConfig.load();
      appConfig.start();
      const { restoredSession, isSignedOut } =
        await lifecycle.restoreUser(signal);
      if (restoredSession) {
        startUserSession(restoredSession, { hasEnteredCredentials: false });
      } else if (isSignedOut) {
        setStatus("signedOut");
      }
      startListening();
      deletionCheck.start();
    } catch (error) {
      if (!signal.aborted) {
        setStatus("storageError", { error });
      }
    }
  }

  async function stop() {
    stopListening();
    await Promise.all([
      appConfig.stop(),
      deletionCheck.stop(),
      userSession?.stop(),
    ]);
  }

  function pauseServerAccess(replaceToken) {
    return transitions.enqueue((signal) =>
      serverAccess.pause(() =>
        replaceToken(signal).finally(() =>
          getUserServices()?.restriction.readTokenClaims(signal),
        ),
      ),
    );
  }

  /**
   * Runs `requestDeletion(signal)`, then removes all of the user's data from the
   * device. If only the reply is lost, `deletionCheck` removes it.
   */
  function deleteAccount(requestDeletion) {
    return pauseServerAccess(async (signal) => {
      await requestDeletion(signal);
      await signOutAndRemoveLocalData({ isAccountDeleted: true });
    });
  }

  return {
    store,
    runTransition,
    pauseServerAccess,
    deleteAccount,
    start: () => transitions.enqueue(start),
    stop: () => transitions.preempt(stop),
    signOut: () => transitions.preempt(() => signOutAndRemoveLocalData({})),
  };
}
