import NetInfo from "@react-native-community/netinfo";

import { createConnectivityState } from "#services/app/connectivity";

export function createConnectivity() {
  // The reachability probe would contact a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const { isOnline, subscribe, setOnline } = createConnectivityState(true);
  NetInfo.addEventListener(({ isConnected }) =>
    setOnline(isConnected !== false),
  );
  return { isOnline, subscribe };
}
