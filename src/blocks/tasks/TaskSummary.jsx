import { compact } from "es-toolkit";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { useFormatters } from "#hooks/locale/useFormatters";
import { spacing } from "#styles/tokens";

function Detail({ icon, text }) {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <Icon icon={icon} color="secondaryText" size={14} />
      <AppText
        variant="bodySmall"
        color="secondaryText"
        style={styles.shrinking}
      >
        {text}
      </AppText>
    </Row>
  );
}

/** A task's title, with its due time and repeat, or its time of completion. */
export function TaskSummary({ task }) {
  const { t } = useTranslation("tasks");
  const { formatShortDay, formatTime, formatInstant } = useFormatters();
  const { title, dueDate, dueTime, repeat, completedAt } = task;
  const dueText = compact([
    dueDate && formatShortDay(dueDate),
    dueTime && formatTime(dueTime),
  ]).join(", ");

  return (
    <View>
      <AppText
        variant="bodyStrong"
        color={completedAt ? "secondaryText" : "text"}
      >
        {title}
      </AppText>
      <View style={styles.details}>
        {completedAt && (
          <Detail icon={Check} text={formatInstant(completedAt)} />
        )}
        {!completedAt && dueDate && <Detail icon={Clock} text={dueText} />}
        {repeat !== "none" && (
          <Detail icon={Repeat} text={t(`repeats.${repeat}`)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.md, flexDirection: "row", flexWrap: "wrap" },
  shrinking: { flexShrink: 1 },
});
