import { chunk, range } from "es-toolkit";
import { StyleSheet, View } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { Row } from "#components/containers/Row";
import { AppText } from "#components/texts/AppText";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const COLUMN_COUNT = 6;

function RatingButton({ rating, label, value, onChange }) {
  const { colors, borderWidth } = useTheme();
  const isChecked = rating === value;
  const isReached = value !== null && rating <= value;
  const idleColor = isReached ? colors.primaryTint : colors.surface;
  const circleStyle = {
    backgroundColor: isChecked ? colors.primary : idleColor,
    borderColor: isReached ? colors.primary : colors.inputBorder,
    borderWidth,
  };

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(isChecked ? null : rating)}
      style={styles.button}
    >
      <View style={[styles.circle, circleStyle]}>
        <AppText
          variant="bodyStrong"
          color={isChecked ? "onPrimary" : "text"}
          maxFontSizeMultiplier={1.4}
        >
          {rating}
        </AppText>
      </View>
    </Touchable>
  );
}

/** An optional rating from 0 to `maximum`. A second tap sets `value` to null. */
export function RatingScale({
  label,
  maximum,
  minimumLabel,
  maximumLabel,
  getRatingLabel,
  value,
  onChange,
}) {
  return (
    <View>
      <View role="radiogroup" aria-label={label}>
        {chunk(range(maximum + 1), COLUMN_COUNT).map((ratings) => (
          <View key={ratings[0]} style={styles.row}>
            {ratings.map((rating) => (
              <RatingButton
                key={rating}
                rating={rating}
                label={getRatingLabel(rating)}
                value={value}
                onChange={onChange}
              />
            ))}
          </View>
        ))}
      </View>
      <Row justify="space-between" wrap style={styles.anchors}>
        <AppText variant="caption" color="secondaryText">
          0 = {minimumLabel}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {maximum} = {maximumLabel}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin fits six touch targets in a card on a 320 pt screen.
  row: { flexDirection: "row", justifyContent: "center", marginHorizontal: -5 },
  button: { alignItems: "center", padding: 2, width: `${100 / COLUMN_COUNT}%` },
  circle: {
    alignItems: "center",
    aspectRatio: 1,
    borderRadius: radii.pill,
    justifyContent: "center",
    maxWidth: 46,
    width: "100%",
  },
  anchors: { paddingTop: spacing.xs },
});
