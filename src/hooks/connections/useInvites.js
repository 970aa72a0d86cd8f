import { useMutation } from "@tanstack/react-query";

import { listOpenInvites } from "#domain/invite";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";
import { redeemInvite } from "#services/connections/redeemInvite";
import { clearEndedSharing } from "#services/safetyPlan/safetyPlanWrites";

export function useOpenInvites() {
  const { connections, ...state } = useConnections();
  const now = useCurrentMinute();
  return { invites: listOpenInvites(connections, now), ...state };
}

export function useCreateInvite() {
  const { callFunction } = useUserServices();
  return useMutation({
    mutationFn: ({ email }) => callFunction("createInvite", { email }),
  });
}

export function useRevokeInvite(connectionId) {
  const { callFunction } = useUserServices();
  return useMutation({
    mutationFn: () => callFunction("revokeInvite", { connectionId }),
  });
}

/** Resolves with `{ inviteCode, therapistName, therapistEmail, institutionName }`. */
export function usePreviewInvite() {
  const { callFunction } = useUserServices();
  return useMutation({
    mutationFn: async ({ inviteCode }) => ({
      ...(await callFunction("previewInvite", { inviteCode })),
      inviteCode,
    }),
  });
}

export function useRedeemInvite() {
  const services = useUserServices();
  return useMutation({
    mutationFn: async (inviteCode) => {
      await clearEndedSharing(services);
      return redeemInvite(services, inviteCode);
    },
  });
}
