import { useIsFocused } from "@react-navigation/native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Clock from "lucide-react-native/icons/clock";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { MemberCard } from "#blocks/connections/MemberCard";
import { SharingSummary } from "#blocks/connections/SharingSummary";
import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { Badge } from "#components/labels/Badge";
import { AppText } from "#components/texts/AppText";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { useRedeemInvite } from "#hooks/connections/useInvites";
import { useSharingCounts } from "#hooks/connections/useSharingCounts";

/** Asks the client's consent to `invite`, a result of usePreviewInvite. */
export function ConsentStep({ invite, onConnected, onDecline }) {
  const { t } = useTranslation("connections");
  const { counts, hasFailed, retry } = useSharingCounts();
  const { connection } = useActiveConnection();
  const redeem = useRedeemInvite();
  // The listener also reports a redemption whose reply was lost.
  const isConnected =
    redeem.isSuccess || connection?.inviteCode === invite.inviteCode;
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
        badge={
          <Badge
            tone="success"
            icon={BadgeCheck}
            label={t("consent.verified")}
          />
        }
      />
      <SharingSummary counts={counts} hasFailed={hasFailed} />
      <Notice
        icon={Clock}
        title={t("consent.notLiveTitle")}
        message={t("consent.notLiveMessage")}
      />
      <AppText variant="bodySmall" color="secondaryText">
        {t("consent.control")}
      </AppText>
      <Stack gap="sm">
        {hasFailed && (
          <Notice
            tone="danger"
            message={t("consent.countError")}
            actionLabel={t("common:retry")}
            onActionPress={retry}
          />
        )}
        <ErrorNotice error={redeem.error} />
        <Button
          label={t("consent.confirm")}
          isBusy={redeem.isPending}
          isDisabled={!counts}
          onPress={() => redeem.mutate(invite.inviteCode)}
        />
        <Button
          label={t("consent.decline")}
          variant="text"
          isDisabled={redeem.isPending}
          onPress={onDecline}
        />
      </Stack>
    </>
  );
}
