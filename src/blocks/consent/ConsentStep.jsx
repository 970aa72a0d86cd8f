import { useIsFocused } from "@react-navigation/native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Clock from "lucide-react-native/icons/clock";
import FileText from "lucide-react-native/icons/file-text";
import PenLine from "lucide-react-native/icons/pen-line";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { MemberCard } from "#blocks/connections/MemberCard";
import { SharingSummary } from "#blocks/consent/SharingSummary";
import { StatementCard } from "#blocks/consent/StatementCard";
import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { Badge } from "#components/labels/Badge";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { useRedeemInvite } from "#hooks/invites/useInvites";
import { useSharingCounts } from "#hooks/consent/useSharingCounts";

/** Asks the client's consent to `invite`, a result of usePreviewInvite. */
export function ConsentStep({ invite, onConnected, onDecline }) {
  const { t } = useTranslation("consent");
  const { data: counts, status, retry } = useSharingCounts();
  const hasFailed = status === "error";
  const { data: connection } = useActiveConnection();
  const redeemMutation = useRedeemInvite();
  // The listener also reports a redemption whose reply was lost.
  const isConnected =
    redeemMutation.isSuccess || connection?.inviteCode === invite.inviteCode;
  const reportConnected = useEffectEvent(onConnected);
  const isFocused = useIsFocused();

  // `onConnected` navigates, which must not close a Crisis screen above this one.
  useEffect(() => {
    if (isConnected && isFocused) {
      reportConnected();
    }
  }, [isConnected, isFocused]);

  return (
    <>
      <MemberCard
        tone="accent"
        name={invite.therapistName}
        description={invite.institutionName}
        email={invite.therapistEmail}
        badge={<Badge tone="success" icon={BadgeCheck} label={t("verified")} />}
      />
      <SharingSummary counts={counts} hasFailed={hasFailed} />
      <Notice
        icon={Clock}
        title={t("notLiveTitle")}
        message={t("notLiveMessage")}
      />
      <StatementCard
        title={t("termsTitle")}
        statements={[
          { icon: ShieldCheck, text: t("control") },
          { icon: PenLine, text: t("privateNotes") },
          { icon: FileText, text: t("record") },
        ]}
      />
      <Stack gap="sm">
        {hasFailed && (
          <Notice
            tone="danger"
            message={t("countError")}
            actionLabel={t("common:retry")}
            onActionPress={retry}
          />
        )}
        <ErrorNotice error={redeemMutation.error} />
        <Button
          label={t("confirm")}
          isBusy={redeemMutation.isPending}
          isDisabled={!counts}
          onPress={() => redeemMutation.mutate(invite.inviteCode)}
        />
        <Button
          label={t("decline")}
          variant="text"
          isDisabled={redeemMutation.isPending}
          onPress={onDecline}
        />
      </Stack>
    </>
  );
}
