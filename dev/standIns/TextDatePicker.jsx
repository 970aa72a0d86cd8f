import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";
import { useState } from "react";

import { TextField } from "../../src/components/inputs/TextField.jsx";

dayjs.extend(customParseFormat);

const PATTERNS_BY_MODE = { date: "YYYY-MM-DD", time: "HH:mm" };

/** Stands in for react-native-date-picker's inline picker, with a typed value. */
export function TextDatePicker({ mode, date, onDateChange }) {
  const pattern = PATTERNS_BY_MODE[mode];
  const [text, setText] = useState(dayjs(date).format(pattern));

  function handleChangeText(typedText) {
    setText(typedText);
    const typedDate = dayjs(typedText, pattern, true);
    if (typedDate.isValid()) {
      onDateChange(typedDate.toDate());
    }
  }

  return (
    <TextField
      label="Picker value"
      hint={pattern}
      value={text}
      onChangeText={handleChangeText}
    />
  );
}
