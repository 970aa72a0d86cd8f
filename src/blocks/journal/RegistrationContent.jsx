import Lock from "lucide-react-native/icons/lock";
import Scale from "lucide-react-native/icons/scale";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ThoughtRecordSummary } from "#blocks/journal/ThoughtRecordSummary";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Badge } from "#components/labels/Badge";
import { MoodBadge } from "#components/mood/MoodBadge";
import { AppText } from "#components/texts/AppText";
import { getRegistrationTime } from "#domain/journal/registration";
import { useActivityLabels } from "#hooks/activities/useActivityLabels";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import { useFormatters } from "#hooks/locale/useFormatters";

function Heading({ registration }) {
  const { t } = useTranslation("journal");
  const { getTypeLabel } = useRegistrationLabels();
  const { formatTime } = useFormatters();
  const { mood, type, isPrivate } = registration;

  return (
    <Row gap="md" align="flex-start">
      <MoodBadge mood={mood} size={44} />
      <View style={styles.titles}>
        <Row justify="space-between" gap="xs" wrap>
          <AppText variant="bodyStrong">{getTypeLabel(type)}</AppText>
          {isPrivate && (
            <Badge label={t("private")} tone="neutral" icon={Lock} />
          )}
        </Row>
        <AppText variant="bodySmall" color="secondaryText">
          {formatTime(getRegistrationTime(registration))}
        </AppText>
      </View>
    </Row>
  );
}

function Tags({ registration }) {
  const { t } = useTranslation("journal");
  const { getFeelingLabel } = useRegistrationLabels();
  const { getActivityLabel, getActivityIcon } = useActivityLabels([
    registration,
  ]);
  const { feelings, activities, thoughtRecord } = registration;

  if (feelings.length + activities.length === 0 && !thoughtRecord) {
    return null;
  }
  return (
    <Row gap="xs" wrap>
      {feelings.map((feeling) => (
        <Badge key={feeling} label={getFeelingLabel(feeling)} />
      ))}
      {activities.map((key) => (
        <Badge
          key={key}
          label={getActivityLabel(key)}
          tone="neutral"
          icon={getActivityIcon(key)}
        />
      ))}
      {thoughtRecord && (
        <Badge label={t("thoughtRecord.title")} tone="accent" icon={Scale} />
      )}
    </Row>
  );
}

/** A registration in full. */
export function RegistrationContent({ registration }) {
  const { t } = useTranslation("journal");
  const { text, situation, thoughtRecord } = registration;

  return (
    <Stack gap="sm">
      <Heading registration={registration} />
      {text ? <AppText>{text}</AppText> : null}
      {situation ? (
        <AppText variant="bodySmall" color="secondaryText">
          {t("situation")}: {situation}
        </AppText>
      ) : null}
      <Tags registration={registration} />
      {thoughtRecord && <ThoughtRecordSummary thoughtRecord={thoughtRecord} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
