import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { createConnectivityState } from "#services/app/connectivity";

export function createConnectivity() {
  // The reachability probe would contact a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const { isOnline, subscribe, setOnline } = createConnectivityState(true);
  NetInfo.addEventListener(({ isConnected }) =>
    setOnline(isConnected !== false),
  );
  // iOS reports no network change that happens while the app is suspended.
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      NetInfo.refresh();
    }
  });
  return { isOnline, subscribe };
}
