import { RadioList } from "#components/inputs/RadioList";
import { BottomSheet } from "#components/sheets/BottomSheet";

/** A RadioList in a sheet. A choice calls `onChange`, then `onClose`. */
export function OptionSheet({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
}) {
  function handleChange(selectedValue) {
    onChange(selectedValue);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <RadioList
        label={title}
        options={options}
        value={value}
        onChange={handleChange}
      />
    </BottomSheet>
  );
}
