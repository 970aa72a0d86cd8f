import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { createConnectivity } from "#adapters/connectivity";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock.js"),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])("when isConnected is %s, isOnline is %s", (isConnected, expected) => {
  const connectivity = createConnectivity();
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  listener({ isConnected, isInternetReachable: false });

  expect(connectivity.isOnline()).toBe(expected);
});

test("reads the network state again in the foreground", () => {
  createConnectivity();

  AppState.setCurrentState("background");
  expect(NetInfo.refresh).not.toHaveBeenCalled();

  AppState.setCurrentState("active");
  expect(NetInfo.refresh).toHaveBeenCalled();
});
