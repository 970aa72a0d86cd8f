import Anchor from "lucide-react-native/icons/anchor";
import CloudDrizzle from "lucide-react-native/icons/cloud-drizzle";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sunrise from "lucide-react-native/icons/sunrise";
import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row } from "#components/containers/Row";
import { IconTile } from "#components/icons/IconTile";
import { AppText } from "#components/texts/AppText";

const ICONS_BY_SECTION = {
  warningSigns: CloudDrizzle,
  copingStrategies: Anchor,
  contacts: UsersRound,
  safeSurroundings: ShieldCheck,
  reasonsToLive: Sunrise,
};

export function SectionTitle({ section }) {
  const { t } = useTranslation("safetyPlan");

  return (
    <Row gap="md">
      <IconTile icon={ICONS_BY_SECTION[section]} />
      <AppText role="heading" variant="bodyStrong" style={styles.title}>
        {t(`sections.${section}.title`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
