import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** Keeps the screen on between `acquire` and `release`. */
export const wakeLock = {
  acquire: () => activateKeepAwakeAsync(),
  release: () => deactivateKeepAwake(),
};
