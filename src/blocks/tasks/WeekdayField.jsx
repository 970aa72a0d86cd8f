import { xor } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_DAY_TEXT_SCALE, weekStyles } from "#blocks/tasks/DayStrip";
import { Touchable } from "#components/buttons/Touchable";
import { Field } from "#components/inputs/Field";
import { AppText } from "#components/texts/AppText";
import { ALL_WEEKDAYS } from "#domain/tasks/schedule";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

function WeekdayToggle({ weekday, isChecked, onPress }) {
  const { t } = useTranslation("tasks");
  const { colors, borderWidth } = useTheme();
  const circleStyle = {
    backgroundColor: isChecked ? colors.primary : colors.surface,
    borderColor: isChecked ? colors.primary : colors.inputBorder,
    borderWidth,
  };

  return (
    <Touchable
      role="checkbox"
      aria-label={t(`weekdays.long.${weekday}`)}
      aria-checked={isChecked}
      onPress={onPress}
      style={weekStyles.day}
    >
      <View style={[styles.circle, circleStyle]}>
        <AppText
          variant="captionStrong"
          color={isChecked ? "onPrimary" : "secondaryText"}
          maxFontSizeMultiplier={MAX_DAY_TEXT_SCALE}
        >
          {t(`weekdays.short.${weekday}`)}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The weekdays on which the daily routine of `form` is due. */
export function WeekdayField({ form }) {
  const { t } = useTranslation("tasks");
  const label = t("editor.weekdays");

  return (
    <form.Field name="weekdays">
      {({ state: { value, meta }, handleChange }) => (
        <Field
          label={label}
          error={meta.errors[0] && t(meta.errors[0].message)}
        >
          <View role="group" aria-label={label} style={styles.row}>
            {ALL_WEEKDAYS.map((weekday) => (
              <WeekdayToggle
                key={weekday}
                weekday={weekday}
                isChecked={value.includes(weekday)}
                onPress={() => handleChange(xor(value, [weekday]).sort())}
              />
            ))}
          </View>
        </Field>
      )}
    </form.Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  circle: {
    alignItems: "center",
    borderRadius: radii.pill,
    height: 39,
    justifyContent: "center",
    width: 39,
  },
});
