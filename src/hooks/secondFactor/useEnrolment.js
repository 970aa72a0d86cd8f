import { useQuery } from "@tanstack/react-query";

import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";

function getStatus({ data, error }, isOnline) {
  if (data) {
    return "ready";
  }
  if (!isOnline) {
    return "offline";
  }
  return error ? "error" : "loading";
}

/** `data` is this device's `{ secret, otpauthUrl, enrolmentToken }`. */
export function useEnrolment() {
  const { restriction } = useUserServices();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    queryKey: ["secondFactorEnrolment"],
    queryFn: restriction.fetchEnrolment,
    enabled: isOnline,
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    data,
    error,
    status: getStatus({ data, error }, isOnline),
    retry: refetch,
  };
}
