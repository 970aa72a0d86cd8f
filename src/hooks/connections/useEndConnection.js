import { useMutation } from "@tanstack/react-query";

import { useUserServices } from "#hooks/app/useUserServices";

/** `onSuccess` runs even if the ended connection has unmounted the caller. */
export function useEndConnection(connectionId, { onSuccess } = {}) {
  const { callFunction } = useUserServices();
  return useMutation({
    mutationFn: () => callFunction("endConnection", { connectionId }),
    onSuccess,
  });
}
