import Sunrise from "lucide-react-native/icons/sunrise";
import Umbrella from "lucide-react-native/icons/umbrella";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { getTintStyle } from "#styles/themes";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** Shows a result of getFeedback, with the translations of `kind`. */
export function FeedbackNote({ feedback: { trend, ...figures }, kind }) {
  const { t } = useTranslation("attempts");
  const theme = useTheme();

  return (
    <Stack
      accessible
      gap="xs"
      style={[styles.note, getTintStyle(theme, "accent")]}
    >
      <Row>
        <Icon
          icon={trend === "better" ? Sunrise : Umbrella}
          color="accent"
          size={18}
        />
        <AppText variant="labelStrong" color="accent" style={styles.title}>
          {t(`feedback.titles.${trend}`)}
        </AppText>
      </Row>
      <AppText variant="article">
        {t(`kinds.${kind}.feedback`, figures)}
      </AppText>
      {trend === "worse" && (
        <AppText variant="bodySmall">{t("feedback.advice")}</AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: { borderRadius: radii.md, padding: spacing.lg },
  title: { flex: 1 },
});
