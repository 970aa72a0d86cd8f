import { compact } from "es-toolkit";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SelfHarmBadge } from "#blocks/questionnaires/SelfHarmBadge";
import { Touchable } from "#components/buttons/Touchable";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useProgressDescriptions } from "#hooks/progress/useProgressDescriptions";
import { spacing } from "#styles/tokens";

export function ResponseRow({ response, onPress }) {
  const { t } = useTranslation("questionnaires");
  const { formatDate } = useFormatters();
  const { describeScore } = useProgressDescriptions();
  const { date, isPrivate, hasSelfHarmAnswer } = response;
  const label = compact([
    formatDate(date),
    describeScore(response),
    hasSelfHarmAnswer && t("selfHarm.mark"),
    isPrivate && t("journal:private"),
  ]).join(", ");

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress(response)}
      style={styles.row}
    >
      <Stack gap="xs" style={styles.texts}>
        <Row justify="space-between" wrap>
          <Row gap="xs">
            <AppText variant="bodySmall" color="secondaryText">
              {formatDate(date)}
            </AppText>
            {isPrivate && <Icon icon={Lock} color="secondaryText" size={14} />}
          </Row>
          <AppText variant="label">{describeScore(response)}</AppText>
        </Row>
        {hasSelfHarmAnswer && <SelfHarmBadge />}
      </Stack>
      <Icon icon={ChevronRight} color="inputBorder" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
