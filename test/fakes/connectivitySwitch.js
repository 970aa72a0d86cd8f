import { createConnectivityState } from "#services/app/connectivity";

/** A `connectivity` adapter whose `setOnline` acts as airplane mode. */
export function createConnectivitySwitch() {
  return createConnectivityState(true);
}
