import { Text } from "react-native";

import { typography } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const HEADING_VARIANTS = ["display", "title", "heading"];
// Headings are large already; at 200% one long word would overflow the screen.
const MAX_HEADING_SCALE = 1.5;

/**
 * Themed text. `variant` is a key of `typography` and `color` a key of the
 * theme's colours. Other props go to `Text`.
 */
export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);

  return (
    <Text
      role={isHeading ? "heading" : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_SCALE : undefined}
      style={[
        typography[variant],
        { color: colors[color], minWidth: 0, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
