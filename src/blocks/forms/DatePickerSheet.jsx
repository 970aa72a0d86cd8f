import { clamp } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "#components/buttons/Button";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { useAppServices } from "#hooks/app/useAppServices";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useTheme } from "#styles/useTheme";

/**
 * The inline date picker in a sheet. The library's own modal covers the crisis
 * link, and on iOS its fixed height cuts off Done at large text sizes.
 */
export function DatePickerSheet({
  mode,
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}) {
  const { t, i18n } = useTranslation("common");
  const { DatePicker } = useAppServices().adapters;
  const { is12HourClock } = useFormatters();
  const { isDark } = useTheme();
  // The picker shows a date within the limits, but reports only a user's change.
  const [date, setDate] = useState(
    () =>
      new Date(
        clamp(initialDate, minimumDate ?? -Infinity, maximumDate ?? Infinity),
      ),
  );
  // Android reports the date only once the wheels have stopped.
  const [spinnerState, setSpinnerState] = useState("idle");
  // On iOS, only the locale selects the picker's 12-hour or 24-hour clock.
  const timeLocale = is12HourClock ? "en-US" : "en-GB";

  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      <DatePicker
        mode={mode}
        date={date}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={mode === "date" ? i18n.language : timeLocale}
        is24hourSource="device"
        theme={isDark ? "dark" : "light"}
        onDateChange={setDate}
        onStateChange={setSpinnerState}
        style={styles.picker}
      />
      <Button
        label={t("done")}
        accessibilityLabel={`${t("done")}, ${title}`}
        isDisabled={spinnerState === "spinning"}
        onPress={() => onConfirm(date)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
