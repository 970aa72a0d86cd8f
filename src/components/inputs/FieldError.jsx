import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet } from "react-native";

import { Row } from "#components/containers/Row";
import { useAnnouncement } from "#components/feedback/useAnnouncement";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";

/** The error under an input. Renders nothing without a `message`. */
export function FieldError({ message }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Row align="flex-start" style={styles.row}>
      <Icon icon={CircleAlert} color="danger" size={16} style={styles.icon} />
      <AppText
        role="alert"
        variant="label"
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
