import { range } from "es-toolkit";
import Check from "lucide-react-native/icons/check";
import Coffee from "lucide-react-native/icons/coffee";
import Ear from "lucide-react-native/icons/ear";
import Eye from "lucide-react-native/icons/eye";
import Flower from "lucide-react-native/icons/flower";
import Hand from "lucide-react-native/icons/hand";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RelaxationPrompt } from "#blocks/relaxation/RelaxationPrompt";
import { getButtonStyle } from "#components/buttons/buttonVariants";
import { Touchable } from "#components/buttons/Touchable";
import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { TideIllustration } from "#components/illustrations/TideIllustration";
import { AppText } from "#components/texts/AppText";
import { useHaptics } from "#hooks/app/useHaptics";
import { CONTROL_HEIGHT, radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

export const GROUNDING_STEPS = [
  { sense: "see", itemCount: 5, icon: Eye },
  { sense: "feel", itemCount: 4, icon: Hand },
  { sense: "hear", itemCount: 3, icon: Ear },
  { sense: "smell", itemCount: 2, icon: Flower },
  { sense: "taste", itemCount: 1, icon: Coffee },
];

function ItemToggle({ number }) {
  const { t } = useTranslation("relaxation");
  const theme = useTheme();
  const playHaptic = useHaptics();
  const [isChecked, setIsChecked] = useState(false);

  function handlePress() {
    playHaptic();
    setIsChecked(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={t("grounding.item", { number })}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[
        styles.circle,
        styles.toggle,
        getButtonStyle(theme, isChecked ? "primary" : "secondary"),
      ]}
    >
      {isChecked ? (
        <Icon icon={Check} color="onPrimary" />
      ) : (
        <AppText variant="bodyStrong" color="primary">
          {number}
        </AppText>
      )}
    </Touchable>
  );
}

function SenseIllustration({ icon }) {
  const { colors, shadows, borderWidth } = useTheme();
  const badgeStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.tintBorder,
    borderWidth,
    boxShadow: shadows.card,
  };
  return (
    <View>
      <TideIllustration level={0.6} />
      <View style={[styles.circle, styles.badge, badgeStyle]}>
        <Icon icon={icon} color="primary" size={36} strokeWidth={1.6} />
      </View>
    </View>
  );
}

/** One of GROUNDING_STEPS, with an optional toggle for each thing noticed. */
export function GroundingStep({ step: { sense, itemCount, icon } }) {
  const { t } = useTranslation("relaxation");

  return (
    <RelaxationPrompt
      illustration={<SenseIllustration icon={icon} />}
      title={t(`grounding.prompts.${sense}`)}
    >
      <AppText color="secondaryText" align="center">
        {t(`grounding.hints.${sense}`)}
      </AppText>
      <Row key={sense} justify="center" wrap style={styles.toggles}>
        {range(1, itemCount + 1).map((number) => (
          <ItemToggle key={number} number={number} />
        ))}
      </Row>
    </RelaxationPrompt>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    borderRadius: radii.pill,
    justifyContent: "center",
  },
  badge: { alignSelf: "center", height: 72, marginTop: -56, width: 72 },
  toggle: { minHeight: CONTROL_HEIGHT, minWidth: CONTROL_HEIGHT },
  toggles: { paddingTop: spacing.sm },
});
