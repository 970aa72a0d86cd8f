import UserRound from "lucide-react-native/icons/user-round";
import { StyleSheet, View } from "react-native";

import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { getTintStyle, tones } from "#styles/themes";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

function getInitials(name) {
  // A name can end in a suffix in brackets, which tells two clients apart.
  const words =
    name
      .normalize()
      .replace(/ \(\S+\)$/, "")
      .match(/\S+/g) ?? [];
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  // Destructuring reads a code point, so it keeps a surrogate pair whole.
  return outerWords.map(([initial]) => initial.toUpperCase()).join("");
}

/** A decorative circle with the initials of the first and last word of `name`. */
export function Avatar({ name, size = 40, tone = "primary" }) {
  const theme = useTheme();
  const { color } = tones[tone];
  const initials = getInitials(name ?? "");

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        getTintStyle(theme, tone),
        { width: size, height: size },
      ]}
    >
      {initials ? (
        <AppText
          variant="labelStrong"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon icon={UserRound} color={color} size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    borderRadius: radii.pill,
    justifyContent: "center",
  },
});
