import { StyleSheet, View } from "react-native";

import { Row } from "#components/containers/Row";
import { MoodBadge } from "#components/mood/MoodBadge";
import { AppText } from "#components/texts/AppText";
import { useFormatters } from "#hooks/locale/useFormatters";

/** A mean mood's badge, with the label of its group. */
export function MeanMoodRow({
  meanMood,
  title,
  titleColor,
  description,
  isLarge = false,
  style,
}) {
  const { formatDecimal } = useFormatters();

  return (
    <Row gap="md" style={style}>
      <MoodBadge
        mood={meanMood}
        valueText={formatDecimal(meanMood)}
        size={isLarge ? 64 : 44}
      />
      <View style={styles.texts}>
        <AppText
          variant={isLarge ? "heading" : "labelStrong"}
          color={titleColor}
        >
          {title}
        </AppText>
        <AppText variant="bodySmall" color="secondaryText">
          {description}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
