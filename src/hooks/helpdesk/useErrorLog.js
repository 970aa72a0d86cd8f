import { useEffect } from "react";
import { useStore } from "zustand";

import { formatErrorLog } from "#domain/helpdesk/helpTicket";
import { useAppServices } from "#hooks/app/useAppServices";

/** Returns the device's error log as a ticket holds it, or "" if it is empty. */
export function useErrorLog() {
  const { errorLog } = useAppServices().adapters;
  useEffect(() => {
    errorLog.load();
  }, [errorLog]);
  return useStore(errorLog.store, formatErrorLog);
}
