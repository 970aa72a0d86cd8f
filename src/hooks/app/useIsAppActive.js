import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Returns whether the app is in the foreground. */
export function useIsAppActive() {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === "active",
  );
}
