import { useEffect } from "react";

import { useUserServices } from "#hooks/app/useUserServices";

/** Returns the user's services, and starts a therapist's deferred pulls. */
export function useSyncServices() {
  const services = useUserServices();
  useEffect(() => {
    services.sync.startDeferredQueues?.();
  }, [services]);
  return services;
}
