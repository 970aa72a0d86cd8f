import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";

const APPEARANCES = {
  local: { icon: Smartphone, color: "primary", variant: "caption" },
  synced: { icon: CloudCheck, color: "secondaryText", variant: "caption" },
  failed: { icon: CloudAlert, color: "danger", variant: "labelStrong" },
};

export function SyncStateLabel({ syncState }) {
  const { t } = useTranslation("journal");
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
