import { StyleSheet, View } from "react-native";

import { SuspensionRows } from "#blocks/suspension/SuspensionRows";
import { getTintStyle } from "#styles/themes";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** Unlike the notice, it stays for as long as the therapist is suspended. */
export function SuspensionPanel({ connection, isCard = false }) {
  const theme = useTheme();
  return (
    <View
      style={[getTintStyle(theme, "info"), isCard ? styles.card : styles.bar]}
    >
      <SuspensionRows connection={connection} isCompact={!isCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderLeftWidth: 0, borderRightWidth: 0 },
  card: { borderRadius: radii.md },
});
