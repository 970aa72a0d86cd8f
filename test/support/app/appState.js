import { AppState } from "react-native";

import { addTeardown } from "../common/teardowns.js";

/** Moves every running app to `state`: "active", "inactive" or "background". */
export function setAppState(state) {
  AppState.setCurrentState(state);
  addTeardown(() => {
    AppState.currentState = "active";
  });
}
