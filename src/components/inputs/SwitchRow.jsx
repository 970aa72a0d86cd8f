import { Touchable } from "#components/buttons/Touchable";
import { IconTile } from "#components/icons/IconTile";
import { SwitchIndicator } from "#components/inputs/SwitchIndicator";
import { useListRowStyle } from "#components/lists/ListGroup";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";

/** A row that is one switch: a press anywhere calls `onChange(!value)`. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}) {
  const rowStyle = useListRowStyle();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={rowStyle}
    >
      {icon ? <IconTile icon={icon} /> : null}
      <LabelWithDescription label={label} description={description} />
      <SwitchIndicator isChecked={value} />
    </Touchable>
  );
}
