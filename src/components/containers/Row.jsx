import { View } from "react-native";

import { spacing } from "#styles/tokens";

/** A row. `gap` is a key of `spacing`; `align` and `justify` are flexbox values. */
export function Row({
  gap = "sm",
  align = "center",
  justify,
  wrap = false,
  style,
  ...viewProps
}) {
  const layoutStyle = {
    flexDirection: "row",
    flexWrap: wrap ? "wrap" : "nowrap",
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };

  return <View style={[layoutStyle, style]} {...viewProps} />;
}
