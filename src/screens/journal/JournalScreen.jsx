import ChartLine from "lucide-react-native/icons/chart-line";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Journal } from "#blocks/journal/Journal";
import { PendingUnshareNotice } from "#blocks/journal/PendingUnshareNotice";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { IconButton } from "#components/buttons/IconButton";
import { Chip } from "#components/inputs/Chip";
import { ROUTES } from "#constants/routes";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";
import { spacing } from "#styles/tokens";

export function JournalScreen({ navigation }) {
  const { t } = useTranslation("journal");
  const { openNewRegistration } = useOpenRegistrationEditor();
  const actions = (
    <>
      <Chip
        label={t("insights")}
        icon={ChartLine}
        onPress={() => navigation.navigate(ROUTES.INSIGHTS)}
      />
      <IconButton
        label={t("newRegistration")}
        icon={Plus}
        variant="primary"
        onPress={openNewRegistration}
      />
    </>
  );

  return (
    <ScreenLayout title={t("title")} titleAction={actions} isScrollable={false}>
      <PendingUnshareNotice style={styles.notice} />
      <Journal />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
});
