import Copy from "lucide-react-native/icons/copy";
import Lock from "lucide-react-native/icons/lock";
import Scale from "lucide-react-native/icons/scale";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SyncStateLabel } from "#blocks/journal/SyncStateLabel";
import { ThoughtRecordSummary } from "#blocks/journal/ThoughtRecordSummary";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { Badge } from "#components/labels/Badge";
import { MoodBadge } from "#components/mood/MoodBadge";
import { AppText } from "#components/texts/AppText";
import { getRegistrationTime } from "#domain/registration";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import { useFormatters } from "#hooks/locale/useFormatters";

const PREVIEW_LINE_COUNT = 3;

function Heading({ registration }) {
  const { t } = useTranslation("journal");
  const { getTypeLabel } = useRegistrationLabels();
  const { formatTime } = useFormatters();
  const { mood, type, isPrivate, syncState } = registration;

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
        <Row justify="space-between" gap="xs" wrap>
          <AppText variant="bodySmall" color="secondaryText">
            {formatTime(getRegistrationTime(registration))}
          </AppText>
          {/* The card shows "failed" as a button of its own. */}
          {syncState && syncState !== "failed" ? (
            <SyncStateLabel syncState={syncState} />
          ) : null}
        </Row>
      </View>
    </Row>
  );
}

function Tags({ registration: { feelings, thoughtRecord } }) {
  const { t } = useTranslation("journal");
  const { getFeelingLabel } = useRegistrationLabels();

  if (feelings.length === 0 && !thoughtRecord) {
    return null;
  }
  return (
    <Row gap="xs" wrap>
      {feelings.map((feeling) => (
        <Badge key={feeling} label={getFeelingLabel(feeling)} />
      ))}
      {thoughtRecord && (
        <Badge label={t("thoughtRecord.title")} tone="accent" icon={Scale} />
      )}
    </Row>
  );
}

/** A registration in full, or with `isPreview` its first lines. */
export function RegistrationContent({ registration, isPreview = false }) {
  const { t } = useTranslation("journal");
  const { text, situation, thoughtRecord, conflictOfId } = registration;

  return (
    <Stack gap="sm">
      <Heading registration={registration} />
      {text ? (
        <AppText numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}>
          {text}
        </AppText>
      ) : null}
      {situation ? (
        <AppText
          variant="bodySmall"
          color="secondaryText"
          numberOfLines={isPreview ? 1 : undefined}
        >
          {t("situation")}: {situation}
        </AppText>
      ) : null}
      <Tags registration={registration} />
      {thoughtRecord && !isPreview && (
        <ThoughtRecordSummary thoughtRecord={thoughtRecord} />
      )}
      {conflictOfId ? <Notice icon={Copy} message={t("conflictCopy")} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
