import uuidModule from "react-native-uuid";

// The package is CommonJS. Metro unwraps its `default` export; Node does not.
const uuid = uuidModule.default ?? uuidModule;

/** Returns a record id. It uses Math.random, so it is no key or code. */
export function createId() {
  return uuid.v4();
}
