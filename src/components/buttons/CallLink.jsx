import Phone from "lucide-react-native/icons/phone";
import { StyleSheet } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { MAX_BAR_TEXT_SCALE, spacing } from "#styles/tokens";

/** A one-line CallButton, for a bar that stays on screen. */
export function CallLink({ title, phoneNumber, onPress }) {
  const label = `${title}, ${phoneNumber}`;

  return (
    <Touchable
      isCrisisHelp
      aria-label={label}
      onPress={onPress}
      style={styles.link}
    >
      <Icon icon={Phone} color="primary" size={18} />
      <AppText
        variant="labelStrong"
        color="primary"
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
  label: { flex: 1 },
});
