import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CrisisLink } from "#blocks/layout/CrisisLink";
import { IconButton } from "#components/buttons/IconButton";
import { Touchable } from "#components/buttons/Touchable";
import { Row } from "#components/containers/Row";
import { Avatar } from "#components/labels/Avatar";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { useProfile } from "#hooks/account/useProfile";
import { MAX_BAR_TEXT_SCALE, spacing } from "#styles/tokens";

function SettingsButton() {
  const { t } = useTranslation("layout");
  const navigation = useNavigation();
  const [{ displayName }] = useProfile();

  return (
    <Touchable
      aria-label={t("settings")}
      onPress={() => navigation.navigate(ROUTES.SETTINGS)}
      style={styles.settingsButton}
    >
      <Avatar name={displayName} size={38} />
    </Touchable>
  );
}

/** `leadingControl` is "back", "settings" or "none". */
export function ScreenHeader({ leadingControl, title, hasCrisisLink }) {
  const { t } = useTranslation("layout");
  const navigation = useNavigation();

  return (
    <Row gap="xs" style={styles.header}>
      {leadingControl === "settings" && <SettingsButton />}
      {leadingControl === "back" && (
        <IconButton
          icon={ChevronLeft}
          label={t("common:back")}
          color="text"
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
      )}
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            variant="bodyStrong"
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            numberOfLines={1}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {hasCrisisLink && <CrisisLink />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  settingsButton: { justifyContent: "center" },
  backButton: { marginLeft: -spacing.md },
  title: { flex: 1 },
});
