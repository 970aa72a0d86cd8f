import { StyleSheet, View } from "react-native";

import { AppText } from "#components/texts/AppText";
import { toDeviceDate } from "#domain/common/calendar";
import { getSessionStart } from "#domain/sessions/session";
import { useFormatters } from "#hooks/locale/useFormatters";
import { getTintStyle, tones } from "#styles/themes";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const TONES_BY_STATUS = {
  live: "success",
  scheduled: "primary",
  ended: "neutral",
};

/** A decorative calendar page with the day of `session`. */
export function DateTile({ session }) {
  const theme = useTheme();
  const { formatPattern } = useFormatters();
  const date = toDeviceDate(getSessionStart(session));
  const tone = TONES_BY_STATUS[session.status];
  const textProps = { color: tones[tone].color, allowFontScaling: false };

  return (
    <View aria-hidden style={[styles.tile, getTintStyle(theme, tone)]}>
      <AppText variant="captionStrong" style={styles.month} {...textProps}>
        {formatPattern(date, "MMM")}
      </AppText>
      <AppText variant="heading" {...textProps}>
        {formatPattern(date, "D")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderRadius: radii.md,
    height: 56,
    justifyContent: "center",
    width: 52,
  },
  month: { marginBottom: -2, textTransform: "uppercase" },
});
