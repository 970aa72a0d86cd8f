import FlaskConical from "lucide-react-native/icons/flask-conical";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Scale from "lucide-react-native/icons/scale";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ExpandableList } from "#blocks/progress/ExpandableList";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { IconTile } from "#components/icons/IconTile";
import { AppText } from "#components/texts/AppText";
import { SectionHeader } from "#components/texts/SectionHeader";
import { gatherLessons } from "#domain/progress/lessons";
import { useActivityNames } from "#hooks/activities/useActivityNames";
import { useDescribeLessons } from "#hooks/progress/useDescribeLessons";
import { spacing } from "#styles/tokens";

const ICONS_BY_GROUP = {
  thoughts: Scale,
  predictions: FlaskConical,
  activities: Sunrise,
  warningSigns: LifeBuoy,
};

function renderLesson(item) {
  const { text, note } = item.describe();
  return (
    <View accessible style={styles.lesson}>
      <AppText>{text}</AppText>
      {note && (
        <AppText variant="bodySmall" color="secondaryText">
          {note}
        </AppText>
      )}
    </View>
  );
}

/** "What I have learned", from the `records` of useOwnProgress. */
export function LessonSection({ records }) {
  const { t } = useTranslation("progress");
  const { registrations, seriesList, safetyPlanItems } = records;
  const activityNames = useActivityNames();
  const describeLessons = useDescribeLessons(activityNames);
  const lessons = useMemo(
    () =>
      gatherLessons(
        { registrations, seriesList, safetyPlanItems },
        activityNames,
      ),
    [registrations, seriesList, safetyPlanItems, activityNames],
  );
  const groups = describeLessons(lessons);

  return (
    <Stack>
      <View>
        <SectionHeader title={t("lessons.title")} />
        <AppText variant="bodySmall" color="secondaryText">
          {t("lessons.description")}
        </AppText>
      </View>
      {groups.map(({ name, title, items }) => (
        <Card key={name} style={styles.card}>
          <Row gap="md">
            <IconTile icon={ICONS_BY_GROUP[name]} />
            <AppText role="heading" variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
          </Row>
          <ExpandableList
            title={title}
            items={items}
            renderItem={renderLesson}
          />
        </Card>
      ))}
      {groups.length === 0 && (
        <Card>
          <AppText color="secondaryText">{t("lessons.empty")}</AppText>
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  title: { flex: 1 },
  lesson: { gap: 2, paddingVertical: spacing.md },
});
