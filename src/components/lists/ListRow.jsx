import { compact } from "es-toolkit";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { IconTile } from "#components/icons/IconTile";
import { CountBadge } from "#components/labels/CountBadge";
import { useListRowStyle } from "#components/lists/ListGroup";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";

/** A row of a ListGroup. With `onPress` it is a button named by `label`. */
export function ListRow({
  icon,
  label,
  description,
  value,
  badgeCount,
  onPress,
  isDestructive = false,
  isDisabled,
  accessibilityLabel,
}) {
  const rowStyle = useListRowStyle();
  const valueText = String(value ?? "");
  const content = (
    <>
      {icon ? (
        <IconTile icon={icon} tone={isDestructive ? "danger" : "primary"} />
      ) : null}
      <LabelWithDescription
        label={label}
        valueText={valueText}
        description={description}
        color={isDestructive ? "danger" : "text"}
      />
      <CountBadge count={badgeCount} />
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-valuetext={compact([valueText, badgeCount]).join(", ") || undefined}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
      <Icon icon={ChevronRight} color="inputBorder" size={18} />
    </Touchable>
  );
}
