import { useEffect } from "react";
import { AppState } from "react-native";

import { ROUTES } from "#constants/routes";
import { useAppServices } from "#hooks/app/useAppServices";

/**
 * Reloads the app after a change of time zone, so that every date, cached value
 * and reminder follows it. It waits for a return to the foreground or a change
 * of screen, when nobody is typing, and never interrupts the Crisis screen.
 */
export function useTimeZoneReload(navigationRef) {
  const { runtime, reportError } = useAppServices().adapters;

  useEffect(() => {
    function reloadIfStale() {
      if (
        AppState.currentState === "active" &&
        runtime.isTimeZoneStale() &&
        navigationRef.getCurrentRoute()?.name !== ROUTES.CRISIS
      ) {
        runtime.reload().catch((error) => reportError("app.reload", error));
      }
    }

    const subscription = AppState.addEventListener("change", reloadIfStale);
    const unsubscribe = navigationRef.addListener("state", reloadIfStale);
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [navigationRef, runtime, reportError]);
}
