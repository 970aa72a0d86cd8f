import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useAppServices } from "#hooks/app/useAppServices";
import { useUserServices } from "#hooks/app/useUserServices";

/** Returns the mutation of one security operation, such as "setPassword". */
export function useSecurityMutation(operationName, { onSuccess } = {}) {
  const { security } = useAppServices();
  return useMutation({
    mutationFn: (input) => security[operationName](input),
    onSuccess,
  });
}

/** Returns whether the account had a password when the component mounted. */
export function useHasPassword() {
  const [hasPassword] = useState(useAppServices().security.hasPassword);
  return hasPassword;
}

/** Returns `{ changes, messages, drafts }`, or undefined while counting. */
export function useUnsyncedCounts() {
  const { queues, drafts } = useUserServices();

  async function countKeptData() {
    const { changes, messages } = await queues.countUnsynced();
    // The drafts include the unsent notes.
    return { changes, messages, drafts: drafts.countDrafts() };
  }

  return useQuery({
    queryKey: ["unsyncedCounts"],
    queryFn: countKeptData,
    gcTime: 0,
  }).data;
}
