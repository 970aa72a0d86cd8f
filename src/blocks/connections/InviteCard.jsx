import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { Share, StyleSheet, View } from "react-native";

import { IconButton } from "#components/buttons/IconButton";
import { LinkButton } from "#components/buttons/LinkButton";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { useToast } from "#components/feedback/Toast";
import { useCopyText } from "#components/feedback/useCopyText";
import { AppText } from "#components/texts/AppText";
import { toDeviceDate, toDeviceTime } from "#domain/calendar";
import { formatInviteCode } from "#domain/invite";
import { useFormatters } from "#hooks/locale/useFormatters";
import { spacing } from "#styles/tokens";

export function InviteCard({ invite, onRevokePress }) {
  const { t } = useTranslation("connections");
  const showToast = useToast();
  const copyText = useCopyText(t("invite.copied"));
  const { formatDate, formatInstant, formatTime } = useFormatters();
  const code = formatInviteCode(invite.inviteCode);

  function shareCode() {
    const message = t("invite.shareText", {
      code,
      name: invite.therapistName,
      date: formatDate(toDeviceDate(invite.expiresAt)),
      time: formatTime(toDeviceTime(invite.expiresAt)),
    });
    Share.share({ message }).catch(() =>
      showToast({ message: t("errors:reasons.unknown") }),
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <AppText selectable variant="heading" style={styles.code}>
          {code}
        </AppText>
        <IconButton
          icon={Copy}
          label={t("invite.copyCode", { code })}
          onPress={() => copyText(code)}
        />
        <IconButton
          icon={Share2}
          label={t("invite.shareCode", { code })}
          onPress={shareCode}
        />
      </Row>
      <Row gap="md">
        <View style={styles.details}>
          {invite.invitedEmail && (
            <AppText variant="bodySmall">
              {t("invite.recipient", { email: invite.invitedEmail })}
            </AppText>
          )}
          <AppText variant="bodySmall" color="secondaryText">
            {t("invite.expiry", { time: formatInstant(invite.expiresAt) })}
          </AppText>
        </View>
        <LinkButton
          label={t("invite.revoke")}
          accessibilityLabel={t("invite.revokeCode", { code })}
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
