import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { PickerField } from "#components/inputs/PickerField";
import { ModalRetainer } from "#components/sheets/AppModal";
import { toDeviceDate, toDeviceTime, toInstant } from "#domain/calendar";
import { useAppServices } from "#hooks/app/useAppServices";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useTheme } from "#styles/useTheme";

function createPickerDate(mode, value) {
  const now = new Date();
  if (!value) {
    return now;
  }
  return new Date(
    mode === "date"
      ? toInstant(value, "12:00")
      : toInstant(toDeviceDate(now), value),
  );
}

function createLimit(date, time) {
  return date ? new Date(toInstant(date, time)) : undefined;
}

/**
 * A field that opens the date picker. `value` is null, or "YYYY-MM-DD" in
 * `mode` "date" and "HH:mm" in `mode` "time". Other props go to PickerField.
 */
export function DateTimeField({
  mode,
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}) {
  const { t, i18n } = useTranslation("common");
  const { DatePicker } = useAppServices().adapters;
  const { formatShortDay, formatTime, is12HourClock } = useFormatters();
  const { isDark } = useTheme();
  const [pickerDate, setPickerDate] = useState(null);
  const isDate = mode === "date";
  const formatValue = isDate ? formatShortDay : formatTime;
  // On iOS, only the locale selects the picker's 12-hour or 24-hour clock.
  const timeLocale = is12HourClock ? "en-US" : "en-GB";

  function handlePress() {
    Keyboard.dismiss();
    setPickerDate(createPickerDate(mode, value));
  }

  function handleConfirm(date) {
    setPickerDate(null);
    onChange(isDate ? toDeviceDate(date) : toDeviceTime(date));
  }

  return (
    <>
      <PickerField
        label={label}
        icon={isDate ? Calendar : Clock}
        valueText={value && formatValue(value)}
        onPress={handlePress}
        {...fieldProps}
      />
      {pickerDate && <ModalRetainer />}
      {pickerDate && (
        <DatePicker
          modal
          open
          mode={mode}
          date={pickerDate}
          minimumDate={createLimit(minimumDate, "00:00")}
          maximumDate={createLimit(maximumDate, "23:59")}
          locale={isDate ? i18n.language : timeLocale}
          is24hourSource="device"
          theme={isDark ? "dark" : "light"}
          title={label}
          confirmText={t("done")}
          cancelText={t("cancel")}
          onConfirm={handleConfirm}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
