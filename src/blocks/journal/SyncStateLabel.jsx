import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import { StyleSheet, View } from "react-native";

import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { useCachedTranslation } from "#locales/useCachedTranslation";

const APPEARANCES = {
  local: { icon: Smartphone, color: "primary", variant: "caption" },
  failed: { icon: CloudAlert, color: "danger", variant: "labelStrong" },
};

/** "local" and "failed" in words, and "synced" as a named icon. */
export function SyncStateLabel({ syncState }) {
  const t = useCachedTranslation();
  const label = t(`journal:syncStates.${syncState}`);

  if (syncState === "synced") {
    return (
      <View accessible role="img" aria-label={label}>
        <Icon icon={CloudCheck} color="inputBorder" size={14} />
      </View>
    );
  }
  const { icon, color, variant } = APPEARANCES[syncState];

  return (
    <Row gap="xs" style={styles.shrinking}>
      <Icon icon={icon} color={color} size={14} />
      <AppText variant={variant} color={color} style={styles.shrinking}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
