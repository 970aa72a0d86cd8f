import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";
import { useState } from "react";

import { Button } from "../../src/components/buttons/Button.jsx";
import { TextField } from "../../src/components/inputs/TextField.jsx";
import { BottomSheet } from "../../src/components/sheets/BottomSheet.jsx";

dayjs.extend(customParseFormat);

const PATTERNS_BY_MODE = { date: "YYYY-MM-DD", time: "HH:mm" };

/** Stands in for react-native-date-picker's modal, with a typed value. */
export function TextDatePicker({
  mode,
  date,
  title,
  confirmText,
  onConfirm,
  onCancel,
}) {
  const pattern = PATTERNS_BY_MODE[mode];
  const [text, setText] = useState(dayjs(date).format(pattern));
  const typedDate = dayjs(text, pattern, true);

  return (
    <BottomSheet isVisible title={title} onClose={onCancel}>
      <TextField
        label="Picker value"
        hint={pattern}
        value={text}
        onChangeText={setText}
      />
      <Button
        label={confirmText}
        accessibilityLabel="Confirm picker value"
        isDisabled={!typedDate.isValid()}
        onPress={() => onConfirm(typedDate.toDate())}
      />
    </BottomSheet>
  );
}
