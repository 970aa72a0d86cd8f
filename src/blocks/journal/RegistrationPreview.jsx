import Lock from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";

import { SyncStateLabel } from "#blocks/journal/SyncStateLabel";
import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { MoodBadge } from "#components/mood/MoodBadge";
import { AppText } from "#components/texts/AppText";
import { getRegistrationTime } from "#domain/journal/registration";
import { getPreviewTexts } from "#domain/journal/registrationSearch";
import { useActivityLabels } from "#hooks/activities/useActivityLabels";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useCachedTranslation } from "#locales/useCachedTranslation";
import { spacing } from "#styles/tokens";

const TEXT_LINE_COUNT = 2;
const TAG_SEPARATOR = " · ";

function PrivateLabel() {
  const t = useCachedTranslation();

  return (
    <Row gap="xs">
      <Icon icon={Lock} color="secondaryText" size={13} />
      <AppText variant="caption" color="secondaryText">
        {t("journal:private")}
      </AppText>
    </Row>
  );
}

function Heading({ registration, title }) {
  const { formatTime } = useFormatters();
  const { isPrivate, syncState } = registration;

  return (
    <View style={styles.heading}>
      <AppText variant="labelStrong">{title}</AppText>
      <AppText variant="caption" color="secondaryText" style={styles.time}>
        {formatTime(getRegistrationTime(registration))}
      </AppText>
      {isPrivate && <PrivateLabel />}
      {/* The card shows "failed" as a button of its own. */}
      {syncState && syncState !== "failed" ? (
        <SyncStateLabel syncState={syncState} />
      ) : null}
    </View>
  );
}

/** Each of `tagGroups` is `{ labels, color, variant }`, and one span of text. */
function TagLine({ tagGroups, numberOfLines }) {
  const groups = tagGroups.filter(({ labels }) => labels.length > 0);
  if (groups.length === 0) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      numberOfLines={numberOfLines}
    >
      {groups.map(({ labels, color, variant = "captionStrong" }, index) => (
        <AppText key={color} variant={variant} color={color}>
          {(index > 0 ? TAG_SEPARATOR : "") + labels.join(TAG_SEPARATOR)}
        </AppText>
      ))}
    </AppText>
  );
}

/**
 * A registration's first lines. With `searchText` they start near the hit, and
 * the situation and every tag are shown, since the hit may be there.
 */
export function RegistrationPreview({ registration, searchText = "" }) {
  const t = useCachedTranslation();
  const { getTypeLabel, getFeelingLabel } = useRegistrationLabels();
  const { getActivityLabel } = useActivityLabels([registration]);
  const { type, feelings, activities, thoughtRecord } = registration;
  const tagGroups = [
    { labels: feelings.map(getFeelingLabel), color: "primary" },
    {
      labels: thoughtRecord ? [t("journal:thoughtRecord.title")] : [],
      color: "accent",
    },
    {
      labels: activities.map(getActivityLabel),
      color: "secondaryText",
      variant: "caption",
    },
  ];
  const { text, situation } = getPreviewTexts(registration, searchText);
  const isSearching = searchText.trim() !== "";

  return (
    <Row gap="md" align="flex-start">
      <MoodBadge mood={registration.mood} size={42} />
      <View style={styles.body}>
        <Heading registration={registration} title={getTypeLabel(type)} />
        {text ? (
          <AppText variant="bodySmall" numberOfLines={TEXT_LINE_COUNT}>
            {text}
          </AppText>
        ) : null}
        {situation && (isSearching || !text) ? (
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={TEXT_LINE_COUNT}
          >
            {t("journal:situation")}: {situation}
          </AppText>
        ) : null}
        <TagLine
          tagGroups={tagGroups}
          numberOfLines={isSearching ? undefined : 1}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 2 },
  heading: {
    alignItems: "center",
    columnGap: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  time: { flexGrow: 1 },
});
