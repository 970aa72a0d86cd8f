import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { getTintStyle } from "#styles/themes";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** Static placeholder cards for a list that is loading. */
export function Skeleton({ rowCount = 3 }) {
  const { t } = useTranslation("common");
  const shapeStyle = getTintStyle(useTheme(), "neutral");

  return (
    <Stack accessible role="progressbar" aria-label={t("loading")} aria-busy>
      {range(rowCount).map((rowIndex) => (
        <Card
          key={rowIndex}
          style={[styles.card, { opacity: 1 - (0.6 * rowIndex) / rowCount }]}
        >
          <View style={[styles.tile, shapeStyle]} />
          <Stack gap="sm" style={styles.lines}>
            <View style={[styles.line, styles.shortLine, shapeStyle]} />
            <View style={[styles.line, shapeStyle]} />
          </Stack>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  tile: { borderRadius: radii.md, height: 44, width: 44 },
  lines: { flex: 1 },
  line: { borderRadius: radii.pill, height: 12 },
  shortLine: { width: "45%" },
});
