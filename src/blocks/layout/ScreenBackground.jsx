import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "#styles/useTheme";

export function ScreenBackground({ children }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingLeft: left, paddingRight: right };

  return (
    <LinearGradient
      colors={colors.backgroundGradient}
      style={[styles.background, padding]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
