import { useNavigation } from "@react-navigation/native";
import Anchor from "lucide-react-native/icons/anchor";
import Wind from "lucide-react-native/icons/wind";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { IconTile } from "#components/icons/IconTile";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { spacing } from "#styles/tokens";

export const RELAXATION_EXERCISES = {
  breathing: { icon: Wind, routeName: ROUTES.BREATHING },
  grounding: { icon: Anchor, routeName: ROUTES.GROUNDING },
};

// In points at a font scale of 1. The two cards wrap if either would be narrower.
const MIN_CARD_WIDTH = 158;

/** Opens the guided exercises, which need neither network nor library. */
export function RelaxationLinks() {
  const { t } = useTranslation("relaxation");
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  return (
    <Row align="stretch" wrap>
      {Object.entries(RELAXATION_EXERCISES).map(
        ([name, { icon, routeName }]) => (
          <Card
            key={name}
            accessibilityLabel={t(`links.${name}.label`)}
            accessibilityHint={t(`links.${name}.description`)}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
          >
            <IconTile icon={icon} />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{t(`links.${name}.label`)}</AppText>
              <AppText variant="caption" color="secondaryText">
                {t(`links.${name}.description`)}
              </AppText>
            </View>
          </Card>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    flexDirection: "row",
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
