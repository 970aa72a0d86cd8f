import { StyleSheet, View } from "react-native";

import { Icon } from "#components/icons/Icon";
import { getTintStyle, tones } from "#styles/themes";
import { useTheme } from "#styles/useTheme";

/** A decorative icon on a tinted square, to lead a row or a card. */
export function IconTile({ icon, tone = "primary", size = 36 }) {
  const theme = useTheme();

  return (
    <View
      style={[
        styles.tile,
        getTintStyle(theme, tone),
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon
        icon={icon}
        color={tones[tone].color}
        size={Math.round(size * 0.53)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
