import uuid from "react-native-uuid";

/** Returns a record id. It uses Math.random, so it is no key or code. */
export function createId() {
  return uuid.v4();
}
