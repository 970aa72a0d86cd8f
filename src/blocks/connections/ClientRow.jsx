import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ClientCard } from "#blocks/connections/ClientCard";
import { Sparkline } from "#components/charts/Sparkline";
import { Row } from "#components/containers/Row";
import { CountBadge } from "#components/labels/CountBadge";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { useClientActivity } from "#hooks/connections/useClientActivity";
import { useNextSessionLabel } from "#hooks/connections/useNextSessionLabel";
import { useFormatters } from "#hooks/locale/useFormatters";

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
  const latestMood = compact(dailyMoods).at(-1);
  const activityLabel = lastDate
    ? t("clients.lastRegistration", { date: formatShortDay(lastDate) })
    : t(`clients.noRegistration.${status}`);

  return (
    <ClientCard
      clientName={clientName}
      accessibilityLabel={clientName}
      aria-valuetext={compact([
        unreadCount && t("layout:unread", { count: unreadCount }),
        activityLabel,
        latestMood && t("common:moodOutOfTen", { mood: latestMood }),
        nextSessionLabel,
      ]).join(". ")}
      onPress={() =>
        navigation.navigate(ROUTES.CLIENT_DETAIL, { connectionId })
      }
    >
      <Row style={styles.nameLine}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
          {clientName}
        </AppText>
        {latestMood && <Sparkline values={dailyMoods} />}
      </Row>
      <Row>
        <View style={styles.fill}>
          <AppText variant="caption" color="secondaryText">
            {activityLabel}
          </AppText>
          {nextSessionLabel && (
            <AppText variant="captionStrong" color="primary">
              {nextSessionLabel}
            </AppText>
          )}
        </View>
        <CountBadge count={unreadCount} />
      </Row>
    </ClientCard>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The row keeps its height when the sparkline arrives.
  nameLine: { minHeight: 32 },
});
