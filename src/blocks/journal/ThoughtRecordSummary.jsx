import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { MoodBadge } from "#components/mood/MoodBadge";
import { AppText } from "#components/texts/AppText";
import { THOUGHT_RECORD_TEXT_FIELDS } from "#domain/journal/registration";
import { getTintStyle } from "#styles/themes";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** The answered steps of a thought record, in full. */
export function ThoughtRecordSummary({ thoughtRecord }) {
  const { t } = useTranslation("journal");
  const theme = useTheme();
  const answeredFields = THOUGHT_RECORD_TEXT_FIELDS.filter(
    (name) => thoughtRecord[name],
  );

  return (
    <Stack style={[styles.panel, getTintStyle(theme, "neutral")]}>
      {answeredFields.map((name) => (
        <View key={name}>
          <AppText variant="captionStrong" color="secondaryText">
            {t(`thoughtRecord.labels.${name}`)}
          </AppText>
          <AppText variant="bodySmall">{thoughtRecord[name]}</AppText>
        </View>
      ))}
      {thoughtRecord.moodAfter !== null && (
        <Row justify="space-between">
          <AppText variant="captionStrong" color="secondaryText">
            {t("thoughtRecord.labels.moodAfter")}
          </AppText>
          <MoodBadge mood={thoughtRecord.moodAfter} size={40} />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.md, padding: spacing.md },
});
