import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Card } from "#components/containers/Card";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { useTodaySessions } from "#hooks/caseload/useTodaySessions";
import { useSessionLabels } from "#hooks/sessions/useSessionLabels";
import { getTintStyle } from "#styles/themes";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

function SessionTile({ session, connection }) {
  const { t } = useTranslation("caseload");
  const navigation = useNavigation();
  const theme = useTheme();
  const { name, time, status } = useSessionLabels({ session, connection });
  const isLive = status === "live";
  const timeLabel = isLive ? t("connections:nextSession.live") : time;

  return (
    <Card
      accessibilityLabel={t("today.open", { name, time: timeLabel })}
      onPress={() =>
        navigation.navigate(ROUTES.SESSION_ROOM, { sessionId: session.id })
      }
      style={[styles.tile, isLive && getTintStyle(theme, "success")]}
    >
      <AppText variant="captionStrong" color={isLive ? "success" : "primary"}>
        {timeLabel}
      </AppText>
      <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
        {t("sessions:withName", { name })}
      </AppText>
    </Card>
  );
}

/** A therapist's remaining sessions of today, side by side. */
export function TodaySessions() {
  const { t } = useTranslation("caseload");
  const { data: rows, status, retry } = useTodaySessions();

  if (status === "error") {
    return (
      <LoadState
        isInline
        status={status}
        errorMessage={t("today.notLoaded")}
        onRetry={retry}
      />
    );
  }
  if (rows.length === 0) {
    return (
      <AppText variant="bodySmall" color="secondaryText">
        {status === "ready" ? t("today.empty") : t("today.loading")}
      </AppText>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {rows.map((row) => (
        <SessionTile key={row.session.id} {...row} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    borderRadius: radii.md,
    boxShadow: [],
    maxWidth: 220,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
