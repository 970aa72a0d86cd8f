import uuidModule from "react-native-uuid";

// The package is CommonJS. Metro unwraps its `default` export; Node does not.
const uuid = uuidModule.default ?? uuidModule;

/** Returns a record id. Not cryptographically secure: it uses Math.random. */
export function createId() {
  return uuid.v4();
}
