import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "#components/buttons/IconButton";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { MoodFace } from "#components/mood/MoodFace";
import { AppText } from "#components/texts/AppText";
import { LiveText } from "#components/texts/LiveText";
import { MAX_MOOD, MIN_MOOD } from "#domain/journal/registration";
import { getMoodColor, getTintStyle } from "#styles/themes";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const FACE_DIAMETER = 88;

/** A large face with its word, between buttons that change the mood by one. */
export function MoodStepper({ value, onChange }) {
  const { t } = useTranslation("checkIn");
  const theme = useTheme();

  return (
    <Stack gap="sm" align="center">
      <Row gap="xl">
        <IconButton
          icon={Minus}
          label={t("lowerMood")}
          isDisabled={value === MIN_MOOD}
          onPress={() => onChange(value - 1)}
          style={getTintStyle(theme, "neutral")}
        />
        <View
          style={[styles.face, { backgroundColor: getMoodColor(theme, value) }]}
        >
          <MoodFace mood={value} size={FACE_DIAMETER * 0.66} />
        </View>
        <IconButton
          icon={Plus}
          label={t("raiseMood")}
          isDisabled={value === MAX_MOOD}
          onPress={() => onChange(value + 1)}
          style={getTintStyle(theme, "neutral")}
        />
      </Row>
      <Row align="baseline" justify="center" wrap>
        <LiveText variant="heading">{t(`moodWords.${value}`)}</LiveText>
        <AppText variant="bodySmall" color="secondaryText">
          {t("moodValue", { mood: value })}
        </AppText>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: "center",
    borderRadius: radii.pill,
    height: FACE_DIAMETER,
    justifyContent: "center",
    width: FACE_DIAMETER,
  },
});
