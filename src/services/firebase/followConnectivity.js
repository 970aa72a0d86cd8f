import { disableNetwork, enableNetwork } from "firebase/firestore";

/**
 * Switches the network of a new `firestore` off and on with `connectivity`, which
 * resets the SDK's reconnect backoff. Returns the function that unsubscribes.
 */
export function followConnectivity(firestore, connectivity) {
  let isNetworkEnabled = true;
  return connectivity.subscribe((isOnline) => {
    // On an enabled network, `enableNetwork` opens a second stream and leaks the first.
    if (isOnline !== isNetworkEnabled) {
      isNetworkEnabled = isOnline;
      const switchNetwork = isOnline ? enableNetwork : disableNetwork;
      switchNetwork(firestore);
    }
  });
}
