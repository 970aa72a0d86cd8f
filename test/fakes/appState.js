// React Native's AppState, whose "change" listeners `setCurrentState` calls.
import { EventEmitter } from "node:events";

const emitter = new EventEmitter().setMaxListeners(Infinity);

const AppState = {
  currentState: "active",
  addEventListener(eventName, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },
  setCurrentState(state) {
    AppState.currentState = state;
    emitter.emit("change", state);
  },
};

export default AppState;
