import { StyleSheet, View } from "react-native";

import { MoodFace } from "#components/mood/MoodFace";
import { AppText } from "#components/texts/AppText";
import { useCachedTranslation } from "#locales/useCachedTranslation";
import { getMoodColor } from "#styles/themes";
import { useTheme } from "#styles/useTheme";

/**
 * A square of `size` points with a mood's colour, face and number. `valueText`
 * replaces the printed number, as for a formatted mean.
 */
export function MoodBadge({ mood, valueText = mood, size = 48 }) {
  const t = useCachedTranslation();
  const theme = useTheme();
  const shapeStyle = {
    backgroundColor: getMoodColor(theme, mood),
    borderRadius: size * 0.28,
    height: size,
    width: size,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t("common:moodOutOfTen", { mood })}
      style={[styles.badge, shapeStyle]}
    >
      <MoodFace mood={mood} size={size * 0.46} />
      <AppText
        variant="labelStrong"
        color="onMood"
        allowFontScaling={false}
        style={{ fontSize: size * 0.3, lineHeight: size * 0.36 }}
      >
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
});
