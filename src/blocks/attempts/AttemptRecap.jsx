import ArrowRight from "lucide-react-native/icons/arrow-right";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FeedbackNote } from "#blocks/attempts/FeedbackNote";
import { Button } from "#components/buttons/Button";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { useAnnouncement } from "#components/feedback/useAnnouncement";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { compareRatings, getFeedback } from "#domain/attempts/results";
import { getTintStyle } from "#styles/themes";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

function RatingTile({ attempt, name, tone }) {
  const { t } = useTranslation("attempts");
  const theme = useTheme();

  return (
    <View accessible style={[styles.tile, getTintStyle(theme, tone)]}>
      <AppText variant="label" align="center">
        {t(`kinds.${attempt.kind}.labels.${name}`)}
      </AppText>
      <AppText variant="display" color={tone} role={undefined}>
        {attempt[name]}
      </AppText>
    </View>
  );
}

/** Summarises the last of the `attempts` of the answered TaskItem `item`. */
export function AttemptRecap({ item, attempts, onRepeatPress }) {
  const { t } = useTranslation("attempts");
  const attempt = attempts
    .filter(({ date }) => item.date === null || date === item.date)
    .at(-1);
  const comparison = attempt?.status === "done" && compareRatings(attempt);
  const messageName = comparison || (item.isSkipped ? "skipped" : "done");
  const message = t(`recap.${messageName}`);
  const feedback = getFeedback(attempts, item.kind);
  const isAdviceShown =
    feedback?.trend === "worse" && comparison !== "better" && !item.isSkipped;
  useAnnouncement(message);

  return (
    <Card>
      <Stack gap="lg">
        {comparison && (
          <Row align="stretch">
            <RatingTile attempt={attempt} name="expectedRating" tone="accent" />
            <Icon icon={ArrowRight} color="inputBorder" style={styles.arrow} />
            <RatingTile attempt={attempt} name="actualRating" tone="primary" />
          </Row>
        )}
        {isAdviceShown ? (
          <FeedbackNote feedback={feedback} kind={item.kind} />
        ) : (
          <AppText variant="article" align="center">
            {message}
          </AppText>
        )}
        <Button
          label={t("repeat")}
          icon={RotateCcw}
          variant="secondary"
          onPress={onRepeatPress}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderRadius: radii.lg,
    flex: 1,
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  arrow: { alignSelf: "center" },
});
