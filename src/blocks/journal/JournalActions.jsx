import { useNavigation } from "@react-navigation/native";
import ChartLine from "lucide-react-native/icons/chart-line";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { IconButton } from "#components/buttons/IconButton";
import { Chip } from "#components/inputs/Chip";
import { ROUTES } from "#constants/routes";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";

// In points at a font scale of 1. Below it, the title has no room beside a label.
const MIN_LABELLED_WIDTH = 360;

/** The buttons beside the Journal's title. */
export function JournalActions() {
  const { t } = useTranslation("journal");
  const navigation = useNavigation();
  const { openNewRegistration } = useOpenRegistrationEditor();
  const { width, fontScale } = useWindowDimensions();
  const InsightsButton =
    width / fontScale < MIN_LABELLED_WIDTH ? IconButton : Chip;

  return (
    <>
      <InsightsButton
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
}
