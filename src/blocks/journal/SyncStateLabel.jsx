import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";

const APPEARANCES = {
  local: { icon: Smartphone, color: "primary", variant: "caption" },
  failed: { icon: CloudAlert, color: "danger", variant: "labelStrong" },
};

/** "local" and "failed" in words, and "synced" as a named icon. */
export function SyncStateLabel({ syncState }) {
  const { t } = useTranslation("journal");

  if (syncState === "synced") {
    return (
      <View accessible role="img" aria-label={t("syncStates.synced")}>
        <Icon icon={CloudCheck} color="inputBorder" size={14} />
      </View>
    );
  }
  const { icon, color, variant } = APPEARANCES[syncState];

  return (
    <Row gap="xs" style={styles.shrinking}>
      <Icon icon={icon} color={color} size={14} />
      <AppText variant={variant} color={color} style={styles.shrinking}>
        {t(`syncStates.${syncState}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
