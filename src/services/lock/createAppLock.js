import { pick } from "es-toolkit";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

import { isLockDue } from "#domain/lock/appLock";
import { AppError } from "#domain/common/errors";

function readClocks(clock) {
  return { wallMs: clock.getTime(), monotonicMs: clock.getMonotonicTime() };
}

/**
 * Decides when a user's screens are locked. The store's `isPromptDue` is true
 * from locking until the first attempt to unlock, so a cancelled prompt does
 * not reopen. `promptTexts` is `{ promptMessage, cancelLabel }`.
 */
export function createAppLock({ settings, deviceAuthentication, clock }) {
  const store = createStore(() => ({ isLocked: false, isPromptDue: false }));
  let backgroundStart = null;
  let subscription = null;

  function lock() {
    if (settings.getValues().isAppLockEnabled && !store.getState().isLocked) {
      store.setState({ isLocked: true, isPromptDue: true });
    }
  }

  function handleAppStateChange(appState) {
    const now = readClocks(clock);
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

  async function authenticateUser(promptTexts) {
    if (!(await deviceAuthentication.isEnrolled())) {
      return "unavailable";
    }
    if (!(await deviceAuthentication.authenticate(promptTexts))) {
      return "refused";
    }
    // Android's passcode screen puts the app in the background.
    backgroundStart &&= readClocks(clock);
    return "confirmed";
  }

  /**
   * Resolves with "confirmed", "refused", or "unavailable" on a device without
   * a passcode, which unlocks too.
   */
  async function unlock(promptTexts) {
    store.setState({ isPromptDue: false });
    const result = await authenticateUser(promptTexts);
    if (result !== "refused") {
      store.setState({ isLocked: false });
    }
    return result;
  }

  /** After a failed write, `settings` must not show a lock that a restart would lose. */
  async function saveLockSetting(isAppLockEnabled) {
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
    const result = await authenticateUser(promptTexts);
    if (result === "unavailable" && isAppLockEnabled) {
      throw new AppError("no-passcode");
    }
    if (result === "refused") {
      return false;
    }
    await saveLockSetting(isAppLockEnabled);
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
