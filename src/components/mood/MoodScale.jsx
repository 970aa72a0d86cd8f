import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { MoodFace } from "#components/mood/MoodFace";
import { AppText } from "#components/texts/AppText";
import { getMoodColor } from "#styles/themes";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const MOOD_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

/** Ten mood buttons in two rows. `value` is the selected number, if any. */
export function MoodScale({ value, onChange, style }) {
  const { t } = useTranslation("common");
  const theme = useTheme();

  return (
    <Stack gap="sm" style={style}>
      {MOOD_ROWS.map((moods) => (
        <Row key={moods[0]}>
          {moods.map((mood) => (
            <Touchable
              key={mood}
              aria-label={t("moodOutOfTen", { mood })}
              aria-selected={mood === value}
              onPress={() => onChange(mood)}
              style={[
                styles.button,
                { backgroundColor: getMoodColor(theme, mood) },
                mood === value && [
                  styles.selected,
                  { outlineColor: theme.colors.primary },
                ],
              ]}
            >
              <MoodFace mood={mood} size={26} />
              <AppText variant="labelStrong" color="onMood">
                {mood}
              </AppText>
            </Touchable>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.lg,
    flex: 1,
    paddingVertical: 6,
  },
  selected: { outlineOffset: 2, outlineStyle: "solid", outlineWidth: 3 },
});
