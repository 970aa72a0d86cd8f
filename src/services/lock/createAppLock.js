import { pick } from "es-toolkit";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

import { isLockDue } from "#domain/appLock";
import { AppError } from "#domain/errors";

function readClocks() {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/**
 * Decides when a user's screens are locked. The store's `isPromptDue` is true
 * from locking until the first attempt to unlock, so a cancelled prompt does
 * not reopen. `promptTexts` is `{ promptMessage, cancelLabel }`.
 */
export function createAppLock({ settings, deviceAuthentication }) {
  const store = createStore(() => ({ isLocked: false, isPromptDue: false }));
  let backgroundStart = null;
  let subscription = null;

  function lock() {
    if (settings.getValues().isAppLockEnabled && !store.getState().isLocked) {
      store.setState({ isLocked: true, isPromptDue: true });
    }
  }

  function handleAppStateChange(appState) {
    const now = readClocks();
    if (appState === "background") {
      backgroundStart ??= now;
    } else if (appState === "active" && backgroundStart) {
      const wallElapsedMs = now.wallMs - backgroundStart.wallMs;
      const monotonicElapsedMs = now.monotonicMs - backgroundStart.monotonicMs;
      backgroundStart = null;
      if (isLockDue({ wallElapsedMs, monotonicElapsedMs })) {
        lock();
      }
    }
  }

  async function authenticate(promptTexts) {
    if (!(await deviceAuthentication.isEnrolled())) {
      return "unavailable";
    }
    if (!(await deviceAuthentication.authenticate(promptTexts))) {
      return "refused";
    }
    // Android's passcode screen puts the app in the background.
    backgroundStart &&= readClocks();
    return "confirmed";
  }

  /**
   * Resolves with "confirmed", "refused", or "unavailable" on a device without
   * a passcode, which unlocks too.
   */
  async function unlock(promptTexts) {
    store.setState({ isPromptDue: false });
    const result = await authenticate(promptTexts);
    if (result !== "refused") {
      store.setState({ isLocked: false });
    }
    return result;
  }

  /** After a failed write, `settings` must not show a lock that a restart would lose. */
  async function storeChoice(isAppLockEnabled) {
    const changes = { isAppLockEnabled, hasAnsweredAppLockOffer: true };
    const previousValues = pick(settings.getValues(), Object.keys(changes));
    try {
      await settings.update(changes);
    } catch (error) {
      settings.store.setState(previousValues);
      throw error;
    }
  }

  /** Resolves with whether the user confirmed the change at the prompt. */
  async function setEnabled(isAppLockEnabled, promptTexts) {
    const result = await authenticate(promptTexts);
    if (result === "unavailable" && isAppLockEnabled) {
      throw new AppError("no-passcode");
    }
    if (result === "refused") {
      return false;
    }
    await storeChoice(isAppLockEnabled);
    return true;
  }

  return {
    store,
    lock,
    unlock,
    setEnabled,
    start() {
      subscription = AppState.addEventListener("change", handleAppStateChange);
    },
    stop: () => subscription?.remove(),
  };
}
