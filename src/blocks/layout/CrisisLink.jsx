import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CrisisPill } from "#components/buttons/CrisisPill";
import { ROUTES } from "#constants/routes";

export function CrisisLink() {
  const { t } = useTranslation("layout");
  const navigation = useNavigation();

  return (
    <CrisisPill
      label={t("crisisLink")}
      onPress={() => navigation.navigate(ROUTES.CRISIS)}
    />
  );
}
