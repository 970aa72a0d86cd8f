import { compact } from "es-toolkit";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { StyleSheet, View } from "react-native";

import { LinkButton } from "#components/buttons/LinkButton";
import { Row } from "#components/containers/Row";
import { useAnnouncement } from "#components/feedback/useAnnouncement";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { getTintStyle, tones } from "#styles/themes";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const TONE_ICONS = { danger: CircleAlert, success: CircleCheck };

/** An inline message with an optional action. The danger `tone` is an alert. */
export function Notice({
  tone = "info",
  icon,
  title,
  message,
  actionLabel,
  onActionPress,
  style,
}) {
  const theme = useTheme();
  const { color } = tones[tone];
  const isAlert = tone === "danger";
  useAnnouncement(isAlert ? compact([title, message]).join(". ") : null);

  return (
    <Row
      align="flex-start"
      gap="md"
      style={[styles.notice, getTintStyle(theme, tone), style]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone] ?? Info} color={color} />
      <View style={styles.content}>
        <View
          accessible
          role={isAlert ? "alert" : undefined}
          style={styles.texts}
        >
          {title ? <AppText variant="labelStrong">{title}</AppText> : null}
          {message ? <AppText variant="bodySmall">{message}</AppText> : null}
        </View>
        {actionLabel ? (
          <LinkButton
            label={actionLabel}
            color={color}
            onPress={onActionPress}
            style={styles.action}
          />
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.md, padding: spacing.md },
  content: { flex: 1 },
  texts: { gap: 2 },
  action: {
    alignSelf: "flex-start",
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
  },
});
