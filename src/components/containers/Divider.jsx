import { View } from "react-native";

import { useTheme } from "#styles/useTheme";

/** A horizontal rule between the rows of a card. */
export function Divider({ style }) {
  const { colors } = useTheme();

  return (
    <View
      style={[{ height: 1, backgroundColor: colors.surfaceBorder }, style]}
    />
  );
}
