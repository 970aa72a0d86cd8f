import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const PHASES = ["before", "after"];

/** The card of an attempt's `phase`: "before" or "after". */
export function PhaseCard({ phase, children }) {
  const { t } = useTranslation("attempts");
  const { colors } = useTheme();
  const currentIndex = PHASES.indexOf(phase);
  const getBarStyle = (index) => ({
    backgroundColor:
      index <= currentIndex ? colors.primary : colors.surfaceBorder,
  });

  return (
    <Card>
      <Stack gap="lg">
        <Row accessible role="heading" aria-label={t(`phases.${phase}`)}>
          {PHASES.map((name, index) => (
            <View key={name} style={styles.phase}>
              <View style={[styles.bar, getBarStyle(index)]} />
              <AppText
                variant={name === phase ? "captionStrong" : "caption"}
                color={name === phase ? "primary" : "secondaryText"}
              >
                {t(`phases.${name}`)}
              </AppText>
            </View>
          ))}
        </Row>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  phase: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: radii.pill, height: 4 },
});
