import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { Keyboard } from "react-native";

import { DatePickerSheet } from "#blocks/forms/DatePickerSheet";
import { PickerField } from "#components/inputs/PickerField";
import {
  isSameYear,
  toDeviceDate,
  toDeviceTime,
  toInstant,
} from "#domain/common/calendar";
import { useClock, useToday } from "#hooks/app/useClock";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useScaledFlex } from "#styles/useScaledFlex";

const WIDTH_WITH_YEAR = 230;

function createPickerDate(mode, value, now) {
  if (!value) {
    return new Date(now);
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
 * `mode` "date" and "HH:mm" in `mode` "time". In a wrapping Row, `style` comes
 * from useScaledFlex. Other props go to PickerField.
 */
export function DateTimeField({
  mode,
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  style,
  ...fieldProps
}) {
  const clock = useClock();
  const { formatShortDay, formatTime } = useFormatters();
  const [initialDate, setInitialDate] = useState(null);
  const isDate = mode === "date";
  const formatValue = isDate ? formatShortDay : formatTime;
  const today = useToday();
  const isYearShown = isDate && value && !isSameYear(value, today);
  const styleWithYear = useScaledFlex(WIDTH_WITH_YEAR);

  function handlePress() {
    Keyboard.dismiss();
    setInitialDate(createPickerDate(mode, value, clock.getTime()));
  }

  function handleConfirm(date) {
    setInitialDate(null);
    onChange(isDate ? toDeviceDate(date) : toDeviceTime(date));
  }

  return (
    <>
      <PickerField
        label={label}
        icon={isDate ? Calendar : Clock}
        valueText={value && formatValue(value)}
        onPress={handlePress}
        style={style && isYearShown ? styleWithYear : style}
        {...fieldProps}
      />
      {initialDate && (
        <DatePickerSheet
          mode={mode}
          title={label}
          initialDate={initialDate}
          minimumDate={createLimit(minimumDate, "00:00")}
          maximumDate={createLimit(maximumDate, "23:59")}
          onConfirm={handleConfirm}
          onClose={() => setInitialDate(null)}
        />
      )}
    </>
  );
}
