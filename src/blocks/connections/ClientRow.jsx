import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Sparkline } from "#components/charts/Sparkline";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Avatar } from "#components/labels/Avatar";
import { CountBadge } from "#components/labels/CountBadge";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { useClientActivity } from "#hooks/connections/useClientActivity";
import { useNextSessionLabel } from "#hooks/connections/useNextSessionLabel";
import { useFormatters } from "#hooks/locale/useFormatters";
import { spacing } from "#styles/tokens";

/** A client in the caseload. It reads registrations only while `isVisible`. */
export const ClientRow = memo(function ClientRow({ connection, isVisible }) {
  const { t } = useTranslation("connections");
  const navigation = useNavigation();
  const { formatShortDay } = useFormatters();
  const { id: connectionId, clientId, clientName, therapistId } = connection;
  const { status, lastDate, dailyMoods } = useClientActivity(clientId, {
    isPaused: !isVisible,
  });
  const nextSessionLabel = useNextSessionLabel(connectionId);
  const unreadCount = connection.unreadCounts[therapistId];
  const activityLabel = lastDate
    ? t("clients.lastRegistration", { date: formatShortDay(lastDate) })
    : t(`clients.noRegistration.${status}`);

  return (
    <Card
      accessibilityLabel={clientName}
      aria-valuetext={compact([
        unreadCount && t("layout:unread", { count: unreadCount }),
        activityLabel,
        nextSessionLabel,
      ]).join(". ")}
      onPress={() =>
        navigation.navigate(ROUTES.CLIENT_DETAIL, { connectionId })
      }
      style={styles.card}
    >
      <Avatar name={clientName} size={44} />
      <View style={styles.fill}>
        <Row>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {clientName}
          </AppText>
          <CountBadge count={unreadCount} />
        </Row>
        <Row style={styles.details}>
          <View style={styles.fill}>
            <AppText variant="caption" color="secondaryText">
              {activityLabel}
            </AppText>
            {nextSessionLabel && (
              <AppText variant="caption" color="primary">
                {nextSessionLabel}
              </AppText>
            )}
          </View>
          {lastDate && <Sparkline values={dailyMoods} width={64} />}
        </Row>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  // The row keeps its height when the sparkline arrives.
  details: { minHeight: 36 },
});
