import CloudOff from "lucide-react-native/icons/cloud-off";
import { StyleSheet } from "react-native";

import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { getTintStyle } from "#styles/themes";
import { spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** The slim full-width bar under the header while the app cannot sync. */
export function OfflineBar({ message }) {
  const theme = useTheme();

  return (
    <Row
      accessible
      role="status"
      aria-live="polite"
      justify="center"
      style={[getTintStyle(theme, "info"), styles.bar]}
    >
      <Icon icon={CloudOff} color="primary" size={14} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderLeftWidth: 0,
    borderRightWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  message: { flexShrink: 1 },
});
