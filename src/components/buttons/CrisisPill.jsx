import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { StyleSheet } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** The header's button to the Crisis screen. */
export function CrisisPill({ label, onPress }) {
  const { colors, borderWidth } = useTheme();

  return (
    <Touchable
      aria-label={label}
      isCrisisHelp
      onPress={onPress}
      style={styles.target}
    >
      <Row
        style={[
          styles.pill,
          {
            backgroundColor: colors.surface,
            borderColor: colors.danger,
            borderWidth,
          },
        ]}
      >
        <Icon icon={LifeBuoy} color="danger" size={16} />
        <AppText
          variant="labelStrong"
          color="danger"
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: "center" },
  pill: {
    borderRadius: radii.pill,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
  },
  label: { flexShrink: 1 },
});
