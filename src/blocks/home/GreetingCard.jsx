import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { CheckIn } from "#blocks/checkIn/CheckIn";
import { Card } from "#components/containers/Card";
import { SeascapeHeader } from "#components/illustrations/SeascapeHeader";
import {
  getDayPart,
  toDeviceDate,
  toDeviceTime,
} from "#domain/common/calendar";
import { useProfile } from "#hooks/account/useProfile";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useNotices } from "#hooks/notices/useNotices";
import { radii } from "#styles/tokens";

// In a shorter window, a notice and the seascape push the moods out of view.
const MIN_HEIGHT_WITH_NOTICE = 640;

/** Home's first card: a greeting in the seascape of this hour, and the check-in. */
export function GreetingCard() {
  const { t } = useTranslation("home");
  const { formatLongDate } = useFormatters();
  const [{ displayName }] = useProfile();
  const now = useCurrentMinute();
  const dayPart = getDayPart(toDeviceTime(now));
  const { height } = useWindowDimensions();
  const notices = useNotices();
  const hasSeascape = notices.length === 0 || height >= MIN_HEIGHT_WITH_NOTICE;

  return (
    <Card style={styles.card}>
      {hasSeascape && (
        <SeascapeHeader
          dayPart={dayPart}
          title={
            displayName
              ? t(`greetings.${dayPart}`, { name: displayName })
              : t("greetings.unnamed")
          }
          subtitle={formatLongDate(toDeviceDate(now))}
        />
      )}
      <CheckIn />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.xl, overflow: "hidden", padding: 0 },
});
