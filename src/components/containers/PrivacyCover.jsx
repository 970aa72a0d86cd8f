import { createContext, useContext } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "#styles/useTheme";

export const PrivacyCoverContext = createContext(false);

/**
 * An opaque overlay on its earlier siblings while PrivacyCoverContext is true.
 */
export function PrivacyCover() {
  const isCovered = useContext(PrivacyCoverContext);
  const backgroundColor = useTheme().colors.background;

  return isCovered ? (
    <View
      testID="privacy-cover"
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  ) : null;
}
