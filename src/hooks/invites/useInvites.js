import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { listOpenInvites } from "#domain/invites/invite";
import { useAppServices } from "#hooks/app/useAppServices";
import { useClientServices } from "#hooks/app/useClientServices";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";
import { getConsentVersion } from "#services/consent/getConsentVersion";
import { redeemInvite } from "#services/consent/redeemInvite";

export function useOpenInvites() {
  const { data: connections, ...state } = useConnections();
  const now = useCurrentMinute();
  return { data: listOpenInvites(connections, now), ...state };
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
  const { appConfig } = useAppServices();
  return useMutation({
    mutationFn: async ({ inviteCode }) => {
      // The consent step needs a pull to count what would be shared.
      appConfig.assertMinimumVersion();
      const invite = await callFunction("previewInvite", { inviteCode });
      return { ...invite, inviteCode };
    },
  });
}

export function useRedeemInvite() {
  const services = useClientServices();
  const { appConfig } = useAppServices();
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: async (inviteCode) => {
      appConfig.assertMinimumVersion();
      return redeemInvite(services, inviteCode, await getConsentVersion(i18n));
    },
  });
}
