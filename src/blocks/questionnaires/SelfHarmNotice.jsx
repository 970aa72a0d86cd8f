import { useNavigation } from "@react-navigation/native";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { ROUTES } from "#constants/routes";

/** Links to crisis help from a response, or a draft, with a self-harm answer. */
export function SelfHarmNotice({ isDraft = false }) {
  const { t } = useTranslation("questionnaires");
  const navigation = useNavigation();

  return (
    <Notice
      icon={LifeBuoy}
      message={isDraft ? t("selfHarm.notFinished") : t("selfHarm.notLive")}
      actionLabel={t("selfHarm.showHelp")}
      onActionPress={() => navigation.navigate(ROUTES.CRISIS)}
    />
  );
}
