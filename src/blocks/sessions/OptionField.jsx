import { useState } from "react";

import { PickerField } from "#components/inputs/PickerField";
import { OptionSheet } from "#components/sheets/OptionSheet";

/** A field that opens an OptionSheet. Other props go to PickerField. */
export function OptionField({
  label,
  sheetTitle = label,
  options,
  value,
  onChange,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isVisible={isOpen}
        title={sheetTitle}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
