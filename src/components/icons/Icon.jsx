import { memo } from "react";
import { View } from "react-native";

import { useTheme } from "#styles/useTheme";

/**
 * A decorative lucide icon. `color` is a key of the theme's colours;
 * `isFilled` fills the outline, as for a set bookmark.
 */
export const Icon = memo(function Icon({
  icon: LucideIcon,
  color = "text",
  size = 20,
  strokeWidth = 2,
  isFilled = false,
  style,
}) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={style}>
      <LucideIcon
        color={colors[color]}
        fill={isFilled ? colors[color] : "none"}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
});
