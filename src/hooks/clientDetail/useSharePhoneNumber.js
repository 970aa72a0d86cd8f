import { useMutation } from "@tanstack/react-query";

import { useUserServices } from "#hooks/app/useUserServices";

/** Returns a mutation of `{ phone, country }`, or of null to stop sharing. */
export function useSharePhoneNumber(connectionId) {
  const { callFunction } = useUserServices();
  return useMutation({
    mutationFn: (clientPhone) =>
      callFunction("sharePhoneNumber", { connectionId, clientPhone }),
  });
}
