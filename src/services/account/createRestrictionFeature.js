import { noop } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand/vanilla";

import { getRestriction } from "#domain/account/restriction";
import { subscribeWhileOnline } from "#services/app/connectivity";
import { runWithDeadline } from "#services/firebase/deadline";
import { createPersistedValues } from "#services/storage/createPersistedValues";

/**
 * Keeps the result of `getRestriction` in `restriction.store`, and drops what the
 * device holds of clients when one starts.
 */
export function createRestrictionFeature({ auth, profile, ...dependencies }) {
  const { queryClient, fileSystem, timeouts, reportError } = dependencies;
  const store = createStore(() => null);
  // Stored, because Auth returns no claims offline once the ID token has expired.
  const signIn = createPersistedValues({
    storage: dependencies.storage,
    key: "secondFactor",
    defaultValues: { passedFactorId: null, enrolmentToken: null },
  });
  let unsubscribe = noop;

  const computeRestriction = () =>
    getRestriction(profile.getProfile(), signIn.getValues().passedFactorId);

  function updateRestriction() {
    const wasRestricted = store.getState() !== null;
    store.setState(computeRestriction(), true);
    if (!wasRestricted && store.getState() !== null) {
      queryClient.resetQueries();
      fileSystem
        .clearCache()
        .catch((error) => reportError("storage.clearCache", error));
    }
  }

  /** Call it after the ID token was replaced. Never rejects. */
  async function readTokenClaims(signal) {
    const { isSecondFactorRequired, secondFactorId } = profile.getProfile();
    if (!isSecondFactorRequired && !secondFactorId) {
      return;
    }
    try {
      const { claims } = await runWithDeadline(
        () => auth.currentUser.getIdTokenResult(),
        { timeouts, signal },
      );
      await signIn.update({ passedFactorId: claims.secondFactorId ?? null });
    } catch (error) {
      if (!signal.aborted) {
        reportError("account.readTokenClaims", error);
      }
    }
  }

  /**
   * Resolves with `{ secret, otpauthUrl, enrolmentToken }`, the same after a
   * restart: the system can end the app while the authenticator app is open.
   */
  async function fetchEnrolment() {
    const enrolmentToken = signIn.getValues().enrolmentToken ?? randomUUID();
    await signIn.update({ enrolmentToken });
    const key = await dependencies.callFunction("enrolSecondFactor", {
      enrolmentToken,
    });
    return { ...key, enrolmentToken };
  }

  function start() {
    store.setState(computeRestriction(), true);
    // These stores end with the user's session, and their listeners with them.
    profile.store.subscribe(updateRestriction);
    signIn.store.subscribe(updateRestriction);
    unsubscribe = subscribeWhileOnline(dependencies.profileConnectivity, () => {
      const controller = new AbortController();
      readTokenClaims(controller.signal);
      return () => controller.abort();
    });
  }

  function stop() {
    unsubscribe();
    return signIn.waitForWrites();
  }

  return {
    services: { restriction: { store, readTokenClaims, fetchEnrolment } },
    load: signIn.load,
    start,
    stop,
  };
}
