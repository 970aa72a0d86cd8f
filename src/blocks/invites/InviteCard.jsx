import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCopyText } from "#blocks/forms/useCopyText";
import { IconButton } from "#components/buttons/IconButton";
import { LinkButton } from "#components/buttons/LinkButton";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { useToast } from "#components/feedback/Toast";
import { AppText } from "#components/texts/AppText";
import { toDeviceDate, toDeviceTime } from "#domain/common/calendar";
import { formatInviteCode } from "#domain/invites/invite";
import { useAppServices } from "#hooks/app/useAppServices";
import { useReportError } from "#hooks/app/useReportError";
import { useFormatters } from "#hooks/locale/useFormatters";
import { spacing } from "#styles/tokens";

export function InviteCard({ invite, onRevokePress }) {
  const reportError = useReportError();
  const { t } = useTranslation("invites");
  const { sharing } = useAppServices().adapters;
  const showToast = useToast();
  const copyText = useCopyText(t("copied"));
  const { formatDate, formatInstant, formatTime } = useFormatters();
  const code = formatInviteCode(invite.inviteCode);

  function shareCode() {
    const message = t("shareText", {
      code,
      name: invite.therapistName,
      date: formatDate(toDeviceDate(invite.expiresAt)),
      time: formatTime(toDeviceTime(invite.expiresAt)),
    });
    sharing.shareText(message).catch((error) => {
      reportError("invites.shareCode", error);
      showToast({ message: t("errors:reasons.unknown") });
    });
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <AppText selectable variant="heading" style={styles.code}>
          {code}
        </AppText>
        <IconButton
          icon={Copy}
          label={t("copyCode", { code })}
          onPress={() => copyText(code)}
        />
        <IconButton
          icon={Share2}
          label={t("shareCode", { code })}
          onPress={shareCode}
        />
      </Row>
      <Row gap="md">
        <View style={styles.details}>
          {invite.invitedEmail && (
            <AppText variant="bodySmall">
              {t("recipient", { email: invite.invitedEmail })}
            </AppText>
          )}
          <AppText variant="bodySmall" color="secondaryText">
            {t("expiry", { time: formatInstant(invite.expiresAt) })}
          </AppText>
        </View>
        <LinkButton
          label={t("revoke")}
          accessibilityLabel={t("revokeCode", { code })}
          color="danger"
          onPress={onRevokePress}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  code: { flex: 1, letterSpacing: 1 },
  details: { flex: 1 },
});
